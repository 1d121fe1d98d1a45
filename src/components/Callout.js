import { StyleSheet, View } from 'react-native';
import { radius, space, tones } from '../theme';
import Glyph from './Glyph';
import Words from './Words';

/** Something to know or decide, with any buttons as its children. */
export default function Callout({
  tone = 'warning',
  icon = 'alert-circle-outline',
  title,
  message,
  children,
}) {
  return (
    <View style={[styles.callout, { backgroundColor: tones[tone].tint }]}>
      <View style={styles.line}>
        <Glyph name={icon} color={tones[tone].ink} />
        <View style={styles.text} role={tone === 'danger' ? 'alert' : undefined}>
          {title && <Words look="strong">{title}</Words>}
          {message && <Words look="note">{message}</Words>}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { gap: space.md, padding: space.md, borderRadius: radius.control },
  line: { flexDirection: 'row', gap: space.sm },
  text: { flex: 1, gap: 2, justifyContent: 'center' },
});
