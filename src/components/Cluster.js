import { StyleSheet, View } from 'react-native';
import { space } from '../theme';

/** A line of things at their own widths that wraps. `apart` pushes them to its two ends. */
export default function Cluster({ apart = false, ...props }) {
  return <View style={[styles.line, apart && styles.apart]} {...props} />;
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
  },
  apart: { justifyContent: 'space-between' },
});
