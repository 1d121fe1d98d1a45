import { memo, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path, Rect } from 'react-native-svg';
import { isSignature, strokePath } from '../rules/strokes';
import { withTimeout } from '../rules/timeout';
import { inputStyle, palette, space } from '../theme';
import Words from './Words';

const CAPTURE_MS = 8000;

const Stroke = memo(function Stroke({ points }) {
  return (
    <Path
      d={strokePath(points)}
      fill="none"
      stroke={palette.ink}
      strokeWidth={3}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

/** The ref has `clear()`, `isSigned()`, and `toPng()`, which resolves with base64. */
export default function SignaturePad({ ref, height, invalid, onStroke }) {
  const drawing = useRef(null);
  const [strokes, setStrokes] = useState([]);
  const [width, setWidth] = useState(1);

  useImperativeHandle(ref, () => ({
    clear: () => setStrokes([]),
    isSigned: () => isSignature(strokes),
    async toPng() {
      // The callback may never come, or come empty.
      const png = await withTimeout(
        new Promise((done) => drawing.current.toDataURL(done)),
        CAPTURE_MS,
      );
      if (!png) throw new Error('The drawing gave no picture');
      return png.replace(/\s/g, '');
    },
  }));

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(0)
        .maxPointers(1)
        .withTestId('signature')
        .onBegin(({ x, y }) => {
          setStrokes((drawn) => [...drawn, [[x, y]]]);
          onStroke();
        })
        .onUpdate(({ x, y }) =>
          setStrokes((drawn) => [...drawn.slice(0, -1), [...(drawn.at(-1) ?? []), [x, y]]]),
        ),
    [onStroke],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label="Signature pad"
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          setWidth((widest) => Math.max(widest, layout.width))
        }
        style={[styles.pad, { height }, invalid && styles.invalid]}
      >
        <Svg ref={drawing} width={width} height={height} style={styles.drawing}>
          <Rect width={width} height={height} fill={palette.card} />
          {strokes.map((points, index) => (
            <Stroke key={index} points={points} />
          ))}
        </Svg>
        <View style={styles.guide}>
          <Words look="small" maxFontSizeMultiplier={1.5}>
            Sign here
          </Words>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pad: { ...inputStyle, paddingHorizontal: 0, overflow: 'hidden' },
  invalid: { borderColor: palette.red },
  drawing: { flexShrink: 0 },
  guide: {
    position: 'absolute',
    left: space.xl,
    right: space.xl,
    bottom: space.md,
    paddingTop: space.xs,
    borderTopWidth: 1,
    borderTopColor: palette.line,
    pointerEvents: 'none',
  },
});
