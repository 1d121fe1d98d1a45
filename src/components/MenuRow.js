import { StyleSheet, View } from 'react-native';
import { palette, size, space, tones } from '../theme';
import Glyph from './Glyph';
import Tappable from './Tappable';
import Words from './Words';

/** Icon, title with an optional hint, value, and a chevron unless something else is `trailing`. */
export default function MenuRow({ icon, title, hint, value, tone, trailing, ...props }) {
  return (
    <Tappable
      label={title}
      accessibilityValue={{ text: value }}
      accessibilityHint={hint}
      style={styles.row}
      {...props}
    >
      {icon && <Glyph name={icon} color={tone ? tones[tone].ink : palette.ink} />}
      <View style={styles.middle}>
        <View style={styles.line}>
          <Words tone={tone} style={styles.text}>
            {title}
          </Words>
          {value && (
            <Words tone="plain" numberOfLines={2} style={styles.text}>
              {value}
            </Words>
          )}
        </View>
        {hint && <Words look="note">{hint}</Words>}
      </View>
      {trailing ?? <Glyph name="chevron-forward" size={18} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  middle: { flex: 1, gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  text: { flexShrink: 1 },
});
