import { StyleSheet, View } from 'react-native';
import { space, tones } from '../theme';
import Glyph from './Glyph';
import Words from './Words';

/** Says why there is nothing to see and what to do next, with any buttons as its children. */
export default function EmptyNote({ icon, tone = 'good', title, message, children }) {
  return (
    <View style={styles.note}>
      <View style={[styles.disc, { backgroundColor: tones[tone].tint }]}>
        <Glyph name={icon} color={tones[tone].ink} size={32} />
      </View>
      <Words look="title" level={2} style={styles.centred}>
        {title}
      </Words>
      <Words tone="plain" style={styles.centred}>
        {message}
      </Words>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { gap: space.sm, paddingVertical: space.xl },
  disc: {
    width: 64,
    height: 64,
    borderRadius: 32,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.xs,
  },
  centred: { textAlign: 'center' },
  actions: { gap: space.sm, marginTop: space.md },
});
