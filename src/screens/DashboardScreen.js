import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import ActionButton from '../components/ActionButton';
import Callout from '../components/Callout';
import DraftOffers from '../components/DraftOffers';
import FirstTripPrompt from '../components/FirstTripPrompt';
import MenuPanel from '../components/MenuPanel';
import MenuRow from '../components/MenuRow';
import Page from '../components/Page';
import ProGate from '../components/ProGate';
import ProgressNote from '../components/ProgressNote';
import RangeChooser from '../components/RangeChooser';
import SafetyCallouts from '../components/SafetyCallouts';
import TotalsTiles from '../components/TotalsTiles';
import TrialReminder from '../components/TrialReminder';
import WeeklyCharts from '../components/WeeklyCharts';
import { useDashboardRange } from '../hooks/useDashboardRange';
import { useFrame } from '../hooks/useFrame';
import { useNewTrip, useOpenScreen } from '../hooks/useOpenScreen';
import { useTransfers } from '../hooks/useTransfers';
import { totalsOf } from '../rules/totals';
import { tripsEndedIn } from '../store/queries/overview';
import {
  selectActiveTrips,
  selectPages,
  selectSettings,
  selectTripCount,
  selectUnit,
} from '../store/selectors';

export default function DashboardScreen({ navigation }) {
  const pages = useSelector(selectPages);
  const unit = useSelector(selectUnit);
  const isEmpty = useSelector(selectTripCount) === 0;
  const active = useSelector(selectActiveTrips).length;
  const range = useDashboardRange();
  const trips = useMemo(() => tripsEndedIn(pages, range), [pages, range]);
  const totals = useMemo(() => totalsOf(trips), [trips]);
  const { coversWork } = useFrame();
  const transfers = useTransfers();
  const newTrip = useNewTrip();
  const openReports = useOpenScreen('Reports', 'reports');
  const { rangeMode } = useSelector(selectSettings);
  const reportParams = rangeMode === 'lastMonth' ? { anchor: range.to } : undefined;
  const openStatistics = useOpenScreen('Statistics', 'statistics');

  return (
    <Page title="Dashboard" footer={transfers.underWay && <ProgressNote {...transfers.underWay} />}>
      {coversWork ? (
        <Callout
          icon="pause-circle-outline"
          title="You were in the middle of something"
          message="It is just as you left it."
        >
          <ActionButton
            title="Resume"
            look="outlined"
            onPress={() => navigation.getParent().goBack()}
          />
        </Callout>
      ) : (
        <DraftOffers onResume={(tripId) => navigation.navigate('TripForm', { tripId })} />
      )}
      <SafetyCallouts transfers={transfers} />
      <TrialReminder />
      <RangeChooser range={range} />
      <TotalsTiles totals={totals} unit={unit} />
      {isEmpty ? (
        <FirstTripPrompt onNewTrip={newTrip} onRestore={transfers.restore} />
      ) : (
        <>
          <MenuPanel>
            <MenuRow
              icon="navigate-outline"
              title="Active trips"
              value={String(active)}
              onPress={() => navigation.navigate('Active')}
            />
          </MenuPanel>
          <ProGate feature="statistics" title="Weekly charts">
            <WeeklyCharts key={`${range.from} ${range.to}`} trips={trips} range={range} />
          </ProGate>
          <MenuPanel>
            <MenuRow
              icon="document-text-outline"
              title="Reports"
              onPress={() => openReports(reportParams)}
            />
            <MenuRow
              icon="stats-chart-outline"
              title="Detailed statistics"
              onPress={openStatistics}
            />
          </MenuPanel>
          <ActionButton title="New trip" icon="add" onPress={newTrip} />
        </>
      )}
    </Page>
  );
}
