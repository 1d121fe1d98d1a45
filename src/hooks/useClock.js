import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { dayAt } from '../rules/moments';

const TICK_MS = 5000;

function subscribe(tick) {
  const timer = setInterval(tick, TICK_MS);
  const onReturn = AppState.addEventListener('change', tick);
  return () => {
    clearInterval(timer);
    onReturn.remove();
  };
}

/** `read(now)` gives text or a number, and the component redraws only when that changes. */
export const useClock = (read) => useSyncExternalStore(subscribe, () => read(Date.now()));

export const useToday = () => useClock(dayAt);
