import { StyleSheet, View } from 'react-native';
import { radius, space, tones } from '../theme';
import Glyph from './Glyph';
import Words from './Words';

export default function Tag({ tone = 'plain', icon, children }) {
  return (
    <View style={[styles.tag, { backgroundColor: tones[tone].tint }]}>
      {icon && <Glyph name={icon} color={tones[tone].ink} size={16} />}
      <Words look="label" tone={tone} style={styles.text}>
        {children}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  text: { flexShrink: 1 },
});
