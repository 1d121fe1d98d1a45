import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme';

/** Shares a line among its children, and wraps them when their text needs the room. */
export default function SideBySide({ children, gap = space.sm }) {
  return (
    <View style={[styles.line, { gap }]}>
      {Children.map(children, (child) => child && <View style={styles.share}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap' },
  share: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
