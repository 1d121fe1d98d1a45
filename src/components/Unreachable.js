import { Platform, StyleSheet, View } from 'react-native';

/**
 * Blocks touch and screen reader access to its children while `when` is true. With `invisible`,
 * they are also not drawn, but stay mounted.
 */
export default function Unreachable({ when, invisible = false, style, ...props }) {
  return (
    <View
      aria-hidden={when}
      inert={when}
      collapsable={false}
      style={[styles.fill, when && styles.untouchable, invisible && styles.invisible, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  untouchable: { pointerEvents: 'none' },
  // On iOS, display: 'none' destroys the native views, including the navigation controllers.
  invisible: Platform.select({ ios: { opacity: 0 }, default: { display: 'none' } }),
});
