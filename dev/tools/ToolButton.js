import { Pressable, StyleSheet, Text } from 'react-native';
import { palette, radius, size, space, textStyles } from '../../src/theme';

/** A button, or one of a row of choices when `checked` is given. */
export default function ToolButton({ label, checked, disabled, onPress }) {
  return (
    <Pressable
      role={checked === undefined ? 'button' : 'radio'}
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        checked && styles.checked,
        (pressed || disabled) && styles.dimmed,
      ]}
    >
      <Text style={[textStyles.label, checked && styles.checkedLabel]}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: size.target,
    minHeight: size.target,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: radius.control,
  },
  checked: { backgroundColor: palette.ink, borderColor: palette.ink },
  checkedLabel: { color: palette.onFill },
  dimmed: { opacity: 0.5 },
});
