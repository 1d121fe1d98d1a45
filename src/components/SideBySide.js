import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme';

/** Gives each child half a line, or a whole one when its text needs the room. */
export default function SideBySide({ children, gap = space.sm }) {
  const share = [styles.share, { paddingHorizontal: gap / 2 }];
  return (
    <View style={[styles.line, { rowGap: gap, marginHorizontal: -gap / 2 }]}>
      {Children.map(children, (child) => child && <View style={share}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap' },
  // Just under half, so that rounding never wraps a pair and a slightly longer text still fits.
  share: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
