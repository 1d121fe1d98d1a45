import { StyleSheet, View } from 'react-native';

/** While `when` holds, keeps its children from fingers, screen readers and the keyboard. */
export default function Unreachable({ when, style, ...props }) {
  return (
    <View
      aria-hidden={when}
      inert={when}
      collapsable={false}
      style={[styles.fill, when && styles.untouchable, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  untouchable: { pointerEvents: 'none' },
});
