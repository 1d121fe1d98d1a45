import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { palette, radius, size, space, tones } from '../theme';
import Glyph from './Glyph';
import Tappable from './Tappable';
import Words from './Words';

/** `look` is 'filled' for a screen's one main action, else 'outlined' or 'quiet'. */
export default function ActionButton({
  title,
  label = title,
  icon,
  look = 'filled',
  tone = 'good',
  busy = false,
  style,
  ...props
}) {
  const { ink } = tones[tone];
  const color = look === 'filled' ? palette.onFill : ink;
  const paint = { filled: { backgroundColor: ink }, outlined: { borderColor: ink } }[look];
  return (
    <Tappable
      label={label}
      aria-busy={busy}
      style={[styles.button, styles[look], paint, style]}
      {...props}
    >
      {busy && <ActivityIndicator size={size.icon} color={color} aria-hidden />}
      {icon && !busy && <Glyph name={icon} color={color} />}
      <Words look="strong" style={[styles.title, { color }]}>
        {title}
      </Words>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  filled: { minHeight: size.control },
  outlined: { minHeight: size.control, borderWidth: 1.5, backgroundColor: palette.card },
  title: { flexShrink: 1, textAlign: 'center' },
});
