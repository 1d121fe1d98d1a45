import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';
import { palette, radius, space } from '../theme';
import Glyph from './Glyph';
import Words from './Words';

/** Calls `onDelete` after a swipe to the left. `children(onPress)` draws the row. */
export default function SwipeRow({ onPress, onDelete, children }) {
  // With a mouse, the end of a swipe is also a click.
  const [swiping, setSwiping] = useState(false);
  return (
    <Swipeable
      overshootRight={false}
      useNativeAnimations={Platform.OS !== 'web'}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          <Glyph name="trash-outline" color={palette.red} />
          <Words look="label" tone="danger">
            Delete
          </Words>
        </View>
      )}
      onSwipeableOpenStartDrag={() => setSwiping(true)}
      onSwipeableClose={() => setSwiping(false)}
      onSwipeableOpen={(_side, row) => onDelete().finally(() => row.close())}
    >
      {children(() => swiping || onPress())}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    minWidth: 96,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    marginLeft: space.sm,
    marginBottom: space.md,
    borderRadius: radius.card,
    backgroundColor: palette.redTint,
  },
});
