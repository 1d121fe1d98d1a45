import { Platform } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { refreshEntitlement } from '../../src/store/entitlementActions';
import { selectTier } from '../../src/store/selectors';
import { FAULTS, FAULTY_SERVICES } from '../standIns/faults';
import { afterLaunch } from './afterLaunch';
import SampleLoader from './SampleLoader';
import ToolButton from './ToolButton';
import ToolChoice from './ToolChoice';
import ToolDialog from './ToolDialog';
import ToolRow from './ToolRow';

export default function DevPanel({ devSettings, billing, files, onClose }) {
  const dispatch = useDispatch();
  const tier = useSelector(selectTier);

  async function changeAccount(change) {
    await change();
    await dispatch(afterLaunch(refreshEntitlement()));
  }

  return (
    <ToolDialog title="Dev tools" footer={<ToolButton label="Done" onPress={onClose} />}>
      <SampleLoader files={files} onLoaded={onClose} />
      <ToolRow label={`Plan: ${tier}`}>
        <ToolButton label="Grant Pro" onPress={() => changeAccount(billing.grantPro)} />
        <ToolButton label="Expire Pro" onPress={() => changeAccount(billing.expire)} />
      </ToolRow>
      {Platform.OS === 'web' && (
        <ToolChoice
          label="enrolment"
          options={['biometrics', 'passcode', 'none']}
          initial={devSettings.enrolment()}
          onChange={devSettings.setEnrolment}
        />
      )}
      {FAULTY_SERVICES.map((service) => (
        <ToolChoice
          key={service}
          label={service}
          options={FAULTS}
          initial={devSettings.fault(service)}
          onChange={(fault) => devSettings.setFault(service, fault)}
        />
      ))}
    </ToolDialog>
  );
}
