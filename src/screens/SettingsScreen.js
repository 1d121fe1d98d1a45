import { useSelector } from 'react-redux';
import BackupPanel from '../components/BackupPanel';
import CompanyPanel from '../components/CompanyPanel';
import MenuPanel from '../components/MenuPanel';
import MenuRow from '../components/MenuRow';
import Page from '../components/Page';
import ProgressNote from '../components/ProgressNote';
import SafetyCallouts from '../components/SafetyCallouts';
import SecurityPanel from '../components/SecurityPanel';
import SettingRow from '../components/SettingRow';
import SubscriptionPanel from '../components/SubscriptionPanel';
import { useOpenScreen } from '../hooks/useOpenScreen';
import { useTransfers } from '../hooks/useTransfers';
import { showDistance } from '../rules/distances';
import { selectPlates, selectUnit } from '../store/selectors';

export default function SettingsScreen({ navigation }) {
  const plates = useSelector(selectPlates);
  const unit = useSelector(selectUnit);
  const transfers = useTransfers();
  const openReports = useOpenScreen('Reports', 'reports');

  return (
    <Page title="Settings" footer={transfers.underWay && <ProgressNote {...transfers.underWay} />}>
      <CompanyPanel />
      <MenuPanel title="Fleet">
        <MenuRow
          icon="car-outline"
          title="Plates"
          value={String(plates.length)}
          onPress={() => navigation.navigate('Plates')}
        />
        <MenuRow icon="document-text-outline" title="Reports" onPress={openReports} />
        <SettingRow
          name="weeklyTargetKm"
          icon="trending-up-outline"
          about="The dashed line on the weekly chart. Leave it empty for none."
          unit={unit}
          show={(target) => showDistance(target, unit)}
        />
        <SettingRow
          name="unit"
          icon="speedometer-outline"
          about="Choose what your odometer shows. It is only a label: saved figures are not converted."
        />
      </MenuPanel>
      <SecurityPanel />
      <SafetyCallouts transfers={transfers} />
      <BackupPanel transfers={transfers} />
      <SubscriptionPanel />
    </Page>
  );
}
