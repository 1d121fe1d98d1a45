import { G, Line, Text } from 'react-native-svg';
import { showDay } from '../rules/moments';
import { showNumber } from '../rules/numbers';
import { drawingFont, palette, textStyles } from '../theme';

const LABEL_ROOM = 52;
const WEEKS_IN_HALF_A_YEAR = 26;

export default function ChartAxes({ plot: { ticks, left, right, bottom, slot, x, y }, weeks }) {
  const isLong = weeks.length > WEEKS_IN_HALF_A_YEAR;
  const room = isLong ? 1.4 * LABEL_ROOM : LABEL_ROOM - 8;
  const every = Math.ceil(room / slot);
  const labelled = (index) => index % every === 0 && x(index) + room / 2.5 <= right;

  return (
    <G fontFamily={drawingFont} fontSize={textStyles.small.fontSize} fill={palette.muted}>
      {ticks.map((tick) => (
        <G key={tick}>
          <Line
            x1={left}
            x2={right}
            y1={y(tick)}
            y2={y(tick)}
            stroke={tick ? palette.line : palette.outline}
          />
          <Text x={left - 6} y={y(tick) + 4} textAnchor="end">
            {showNumber(tick)}
          </Text>
        </G>
      ))}
      {weeks.map(
        (week, index) =>
          labelled(index) && (
            <Text key={week.from} x={x(index)} y={bottom + 16} textAnchor="middle">
              {showDay(week.from, isLong ? 'MMM yyyy' : 'd MMM')}
            </Text>
          ),
      )}
    </G>
  );
}
