import { PortalProvider } from '@gorhom/portal';
import { createContext, useCallback, useMemo, useState } from 'react';
import Unreachable from './Unreachable';

export const OverlayContext = createContext(null);

/** Draws overlays above its children. Only what is on top can be reached. */
export default function OverlayHost({ children }) {
  const [ids, setIds] = useState([]);
  const raise = useCallback((id) => {
    setIds((open) => [...open, id]);
    return () => setIds((open) => open.filter((other) => other !== id));
  }, []);
  const overlays = useMemo(() => ({ raise, coveredIds: ids.slice(0, -1) }), [raise, ids]);

  return (
    <OverlayContext value={overlays}>
      <PortalProvider>
        <Unreachable role="main" when={ids.length > 0}>
          {children}
        </Unreachable>
      </PortalProvider>
    </OverlayContext>
  );
}
