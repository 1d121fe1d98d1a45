import { createContext, useContext, useEffect } from 'react';

/**
 * What a screen knows of its place: whether it is `focused`, how to go back (`onBack`), whether it
 * stands `overTabs`, whether it `coversWork` that the lock interrupted, and `holdWork()`.
 */
export const FrameContext = createContext({ focused: true });

export const useFrame = () => useContext(FrameContext);

/** While `active`, the lock keeps this screen as it is, and the Dashboard offers to resume it. */
export function useWorkInProgress(active) {
  const { holdWork } = useFrame();
  useEffect(() => (active ? holdWork?.() : undefined), [active, holdWork]);
}
