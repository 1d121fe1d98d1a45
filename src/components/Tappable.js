import { Platform, Pressable, StyleSheet } from 'react-native';
import { size } from '../theme';

// iOS has no accessibility trait for 'tab', so VoiceOver would read a tab as static text.
const getPlatformRole = (role) => (role === 'tab' && Platform.OS === 'ios' ? 'button' : role);

/** Anything that can be tapped: large enough for a thumb, and it shows that it was pressed. */
export default function Tappable({ role = 'button', label, disabled, onPress, style, ...props }) {
  return (
    <Pressable
      role={getPlatformRole(role)}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.off,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target },
  pressed: { opacity: 0.75, transform: [{ scale: 0.98 }] },
  off: { opacity: 0.5 },
});
