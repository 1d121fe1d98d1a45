import { useState } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Rect } from 'react-native-svg';
import { ticksFor } from '../rules/chartScale';
import { showNumber } from '../rules/numbers';
import { showRange } from '../rules/periods';
import { palette, space } from '../theme';
import ChartAxes from './ChartAxes';
import Stepper from './Stepper';
import Words from './Words';

const HEIGHT = 176;
const TOP = 8;
const BOTTOM = HEIGHT - 24;
const DIGIT_WIDTH = 7;

const weekText = (week) => `${showRange(week)}${week.partial ? ' (partial week)' : ''}`;

function layOut(width, weeks, values) {
  const ticks = ticksFor(values);
  const left =
    space.sm + DIGIT_WIDTH * Math.max(3, ...ticks.map((tick) => showNumber(tick).length));
  const slot = (width - left - space.xs) / weeks.length;
  const span = ticks.at(-1) - ticks[0];
  return {
    ticks,
    left,
    right: width,
    bottom: BOTTOM,
    slot,
    x: (index) => left + slot * (index + 0.5),
    y: (value) => BOTTOM - ((BOTTOM - TOP) * (value - ticks[0])) / span,
  };
}

/**
 * Axes for `values` over `weeks`, on which `children(plot, chosen)` draws. A tap or the arrows
 * choose a week, which `describe(week)` puts into words.
 */
export default function WeekChart({ name, weeks, values, describe, children }) {
  const [width, setWidth] = useState(0);
  const [picked, setPicked] = useState(null);
  const chosen =
    picked ??
    Math.max(
      0,
      weeks.findLastIndex((week) => week.trips > 0),
    );
  const plot = layOut(width, weeks, values);
  const pick = (index) => setPicked(Math.min(Math.max(index, 0), weeks.length - 1));
  const getWeekLabel = (week) => `${weekText(week)}: ${describe(week)}`;
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(space.md)
    .onEnd(({ x }) => pick(Math.floor((x - plot.left) / plot.slot)));

  function stepWeek(offset) {
    const week = weeks[chosen + offset];
    pick(chosen + offset);
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(getWeekLabel(week));
  }

  return (
    <View>
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View
          accessible
          role="img"
          aria-label={`${name}. ${weeks.map(getWeekLabel).join('. ')}`}
          collapsable={false}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.chart}
        >
          {width > plot.left && (
            <Svg width={width} height={HEIGHT}>
              <Rect
                x={plot.x(chosen) - Math.max(2, plot.slot / 2)}
                y={0}
                width={Math.max(4, plot.slot)}
                height={BOTTOM}
                fill={palette.wash}
              />
              <ChartAxes plot={plot} weeks={weeks} />
              {children(plot, chosen)}
            </Svg>
          )}
        </View>
      </GestureDetector>
      <Stepper
        noun={`week of ${name}`}
        atFirst={chosen === 0}
        atLast={chosen === weeks.length - 1}
        onStep={stepWeek}
      >
        <Words look="strong" style={styles.centred}>
          {describe(weeks[chosen])}
        </Words>
        <Words look="note" style={styles.centred}>
          {weekText(weeks[chosen])}
        </Words>
      </Stepper>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
  centred: { textAlign: 'center' },
});
