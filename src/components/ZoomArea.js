import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { palette, radius, space } from '../theme';
import GlyphButton from './GlyphButton';

const MAX_SCALE = 6;
const CLOSE_SCALE = 2.5;

const between = (value, low, high) => Math.min(Math.max(value, low), high);

/** Keeps the picture over the whole area, however it is moved. */
function moved(view, { scale = view.scale, byX = 0, byY = 0 }) {
  const next = between(scale, 1, MAX_SCALE);
  const shift = (at, by, extent) =>
    between((at * next) / view.scale + by, (extent * (1 - next)) / 2, (extent * (next - 1)) / 2);
  return {
    ...view,
    scale: next,
    x: shift(view.x, byX, view.width),
    y: shift(view.y, byY, view.height),
  };
}

const toggled = (view) => moved(view, { scale: view.scale > 1 ? 1 : CLOSE_SCALE });

/** Zooms its children by a pinch, a double tap or its button, and moves them by a drag. */
export default function ZoomArea({ children }) {
  const [{ scale, x, y }, setView] = useState({ scale: 1, x: 0, y: 0, width: 0, height: 0 });
  const gesture = useMemo(
    () =>
      Gesture.Simultaneous(
        Gesture.Pinch()
          .runOnJS(true)
          .onChange(({ scaleChange }) =>
            setView((v) => moved(v, { scale: v.scale * scaleChange })),
          ),
        Gesture.Pan()
          .runOnJS(true)
          .onChange(({ changeX, changeY }) =>
            setView((v) => moved(v, { byX: changeX, byY: changeY })),
          ),
        Gesture.Tap()
          .runOnJS(true)
          .numberOfTaps(2)
          .maxDistance(space.lg)
          .onEnd(() => setView(toggled)),
      ),
    [],
  );

  function measure({ nativeEvent: { layout } }) {
    setView((view) => ({ ...view, width: layout.width, height: layout.height }));
  }

  return (
    <View style={styles.area} onLayout={measure}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.area}>
          <View
            style={[
              styles.picture,
              { transform: [{ translateX: x }, { translateY: y }, { scale }] },
            ]}
          >
            {children}
          </View>
        </View>
      </GestureDetector>
      <View style={styles.button}>
        <GlyphButton
          icon={scale > 1 ? 'contract-outline' : 'expand-outline'}
          label={scale > 1 ? 'Zoom out' : 'Zoom in'}
          onPress={() => setView(toggled)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, overflow: 'hidden', backgroundColor: palette.ink },
  picture: { flex: 1, pointerEvents: 'none' },
  button: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    borderRadius: radius.pill,
    backgroundColor: palette.card,
  },
});
