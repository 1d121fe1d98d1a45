import { useDispatch, useSelector } from 'react-redux';
import { useTask } from '../hooks/useTask';
import { setLock } from '../store/lockActions';
import { selectLock } from '../store/selectors';
import MenuPanel from './MenuPanel';
import SwitchRow from './SwitchRow';

const ABOUT = 'Locks at launch and after a minute in the background.';
const NOT_ENROLLED = "To use the lock, first set up a face or fingerprint in the phone's settings.";

export default function SecurityPanel() {
  const dispatch = useDispatch();
  const { enabled, canEnable } = useSelector(selectLock);
  const { run } = useTask();
  const usable = enabled || canEnable;
  return (
    <MenuPanel title="Security" note={usable ? ABOUT : NOT_ENROLLED}>
      <SwitchRow
        icon="finger-print-outline"
        title="Biometric lock"
        on={enabled}
        disabled={!usable}
        onChange={(on) => run(() => dispatch(setLock(on)))}
      />
    </MenuPanel>
  );
}
