import { PortalHost, PortalProvider } from '@gorhom/portal';
import { createContext, useCallback, useMemo, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Unreachable from './Unreachable';

export const OverlayContext = createContext(null);

/** Draws overlays above its children. Only what is on top can be reached. */
export default function OverlayHost({ children }) {
  const insets = useSafeAreaInsets();
  const [ids, setIds] = useState([]);
  const raise = useCallback((id) => {
    setIds((open) => [...open, id]);
    return () => setIds((open) => open.filter((other) => other !== id));
  }, []);
  const overlays = useMemo(() => ({ raise, coveredIds: ids.slice(0, -1) }), [raise, ids]);

  return (
    <OverlayContext value={overlays}>
      <PortalProvider shouldAddRootHost={false}>
        <Unreachable role="main" when={ids.length > 0}>
          {children}
        </Unreachable>
        {/* Always mounted: KeyboardAvoidingView ignores a keyboard that opened before its mount. */}
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={styles.overlayLayer}
        >
          <View style={styles.viewport}>
            <PortalHost name="root" />
          </View>
        </KeyboardAvoidingView>
      </PortalProvider>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  overlayLayer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  viewport: { flex: 1, pointerEvents: 'box-none' },
});
