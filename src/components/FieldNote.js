import { Platform, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { space, tones } from '../theme';
import Glyph from './Glyph';
import Words from './Words';

/** The error, or else the warning, that goes under a control. */
export default function FieldNote({ error, warning }) {
  // iOS does not implement aria-live.
  useAnnouncement(Platform.OS === 'ios' && (error || warning));
  if (!error && !warning) return null;
  const tone = error ? 'danger' : 'warning';
  return (
    <View role={error ? 'alert' : 'status'} aria-live="polite" style={styles.note}>
      <Glyph name={error ? 'close-circle' : 'warning'} color={tones[tone].ink} size={16} />
      <Words look="note" tone={tone} style={styles.text}>
        {error ?? warning}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: space.xs },
  text: { flex: 1 },
});
