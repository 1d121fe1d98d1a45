import { StyleSheet } from 'react-native';
import { palette, radius, space } from '../theme';
import Glyph from './Glyph';
import Tappable from './Tappable';
import Words from './Words';

const INKS = { plain: palette.ink, chosen: palette.onFill, offer: palette.green };

/** `look` is 'plain', 'chosen', or 'offer' for a value that one tap fills in. */
export default function Pill({ title, label = title, icon, iconAfter, look = 'plain', ...props }) {
  return (
    <Tappable label={label} style={[styles.pill, styles[look]]} {...props}>
      {icon && <Glyph name={icon} color={INKS[look]} size={18} />}
      <Words look="label" numberOfLines={2} style={[styles.title, { color: INKS[look] }]}>
        {title}
      </Words>
      {iconAfter && <Glyph name={iconAfter} color={INKS[look]} size={14} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  plain: { backgroundColor: palette.card, borderColor: palette.outline },
  chosen: { backgroundColor: palette.green, borderColor: palette.green },
  offer: { backgroundColor: palette.greenTint, borderColor: palette.greenTint },
  title: { flexShrink: 1 },
});
