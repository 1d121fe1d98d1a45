import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { columnStyle, palette, radius, size, space } from '../theme';
import Glyph from './Glyph';
import GlyphButton from './GlyphButton';
import Tappable from './Tappable';
import Words from './Words';

const SHOWN_MS = 3000;

/** A toast, at the top, where no keyboard hides it. One that `failed` stays until it is closed. */
export default function Notice({ message, failed, retry, onClose }) {
  const insets = useSafeAreaInsets();
  useAnnouncement(message);

  useEffect(() => {
    const timer = failed ? undefined : setTimeout(onClose, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [message, failed, onClose]);

  return (
    <View style={[styles.place, { top: insets.top + size.control }, !failed && styles.passing]}>
      <View role={failed ? 'alert' : 'status'} style={[styles.toast, failed && styles.failed]}>
        <Glyph name={failed ? 'alert-circle' : 'checkmark-circle'} color={palette.onFill} />
        <View style={styles.middle}>
          <Words style={styles.message}>{message}</Words>
          {retry && (
            <Tappable
              style={styles.retry}
              onPress={() => {
                onClose();
                retry();
              }}
            >
              <Words look="strong" tone="danger">
                Retry
              </Words>
            </Tappable>
          )}
        </View>
        {failed && (
          <GlyphButton icon="close" label="Hide message" color={palette.onFill} onPress={onClose} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { ...columnStyle, position: 'absolute' },
  passing: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: radius.control,
    backgroundColor: palette.ink,
  },
  failed: { backgroundColor: palette.red },
  middle: { flex: 1, gap: space.sm, paddingVertical: space.md },
  message: { color: palette.onFill },
  retry: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    paddingHorizontal: space.xl,
    borderRadius: radius.control,
    backgroundColor: palette.card,
  },
});
