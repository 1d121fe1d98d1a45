import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's back button while `active`. */
export function useBackButton(active, onBack) {
  const back = useEffectEvent(onBack);
  useEffect(() => {
    if (!active || Platform.OS !== 'android') return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      back();
      return true;
    });
    return () => listener.remove();
  }, [active]);
}
