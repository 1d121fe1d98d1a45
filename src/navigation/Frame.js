import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import CrashGuard from '../components/CrashGuard';
import Unreachable from '../components/Unreachable';
import { FrameContext, useFrame } from '../hooks/useFrame';

/**
 * What stands around every screen. One on the stack is handed `work`, the set in which it notes
 * what it has in progress. A tab shares the place of the tabs.
 */
export default function Frame({ navigation, route, work, children }) {
  const outer = useFrame();
  const focused = useIsFocused();
  const { key, name, params } = route;
  const coversWork = params?.coversWork;

  const place = useMemo(() => {
    if (!work) return { overTabs: true };
    return {
      coversWork,
      onBack: name === 'Tabs' ? undefined : navigation.goBack,
      holdWork() {
        const held = { routeKey: key };
        work.add(held);
        return () => work.delete(held);
      },
    };
  }, [work, coversWork, key, name, navigation]);
  const frame = useMemo(() => ({ ...outer, ...place, focused }), [outer, place, focused]);

  return (
    <FrameContext value={frame}>
      <Unreachable when={!focused}>
        <CrashGuard onBack={frame.onBack}>{children}</CrashGuard>
      </Unreachable>
    </FrameContext>
  );
}
