import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme';

/**
 * Lays `children` out in two equal columns. A child wider than its column wraps to a full row.
 * With `uneven`, the columns are sized by their content before they wrap.
 */
export default function SideBySide({ children, gap = space.sm, uneven = false }) {
  const cellStyle = [styles.cell, !uneven && styles.halfWidth, { paddingHorizontal: gap / 2 }];
  return (
    <View style={[styles.row, { rowGap: gap, marginHorizontal: -gap / 2 }]}>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexGrow: 1, maxWidth: '100%' },
  // Below 50%, so that pixel rounding cannot wrap a pair.
  halfWidth: { minWidth: '49.5%' },
});
