import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useWorkInProgress } from './useFrame';
import { DISCARD_QUESTION, usePrompts } from './usePrompts';

/** Asks before a screen with `unsaved` input is left. Call the result once that input is saved. */
export function useLeaveGuard(unsaved, onDiscard) {
  const navigation = useNavigation();
  const { confirm } = usePrompts();
  const saved = useRef(false);
  useWorkInProgress(unsaved);

  usePreventRemove(unsaved, async ({ data }) => {
    if (!saved.current) {
      if (!(await confirm(DISCARD_QUESTION))) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return () => {
    saved.current = true;
  };
}
