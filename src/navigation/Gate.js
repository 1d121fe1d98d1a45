import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useSelector } from 'react-redux';
import CrashGuard from '../components/CrashGuard';
import PromptHost from '../components/PromptHost';
import Unreachable from '../components/Unreachable';
import { useLifecycle } from '../hooks/useLifecycle';
import { useServices } from '../hooks/useServices';
import LockScreen from '../screens/LockScreen';
import RecoveryScreen from '../screens/RecoveryScreen';
import { selectLock } from '../store/selectors';
import Screens from './Screens';

/** Shows the logbook only once it is loaded and unlocked. */
export default function Gate() {
  useLifecycle();
  const { splash } = useServices();
  const status = useSelector((state) => state.session.status);
  const { enabled, locked, leftAt } = useSelector(selectLock);
  const iconsSettled = useFonts(Ionicons.font).some(Boolean);
  const ready = iconsSettled && enabled !== null && status !== 'loading';
  // Once opened, the screens stay mounted under the lock, so that nothing in progress is lost.
  const [opened, setOpened] = useState(false);
  if (ready && !locked && !opened) setOpened(true);

  useEffect(() => {
    if (ready) splash.hide();
  }, [ready, splash]);

  if (!ready)
    return <ActivityIndicator size="large" aria-label="Opening your logbook" style={styles.fill} />;
  return (
    <>
      {opened && (
        <Unreachable when={locked} invisible={locked}>
          <CrashGuard>
            <PromptHost>
              {status === 'ready' ? <Screens /> : <RecoveryScreen status={status} />}
            </PromptHost>
          </CrashGuard>
        </Unreachable>
      )}
      {(locked || (enabled && leftAt !== null)) && <LockScreen locked={locked} />}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
