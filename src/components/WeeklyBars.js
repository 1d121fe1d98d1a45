import { Line, Rect } from 'react-native-svg';
import { showDistance } from '../rules/distances';
import { palette } from '../theme';
import Panel from './Panel';
import WeekChart from './WeekChart';
import Words from './Words';

const WIDEST_BAR = 40;

export default function WeeklyBars({ weeks, target, unit }) {
  const name = `Weekly ${unit}`;
  const legend = [
    target > 0 && `Dashed line: your target, ${showDistance(target, unit)}.`,
    weeks.some((week) => week.partial && week.km > 0) && 'Outlined bar: a partial week.',
  ].filter(Boolean);

  function draw({ left, right, slot, x, y }) {
    const width = Math.min(WIDEST_BAR, slot * 0.7);
    return (
      <>
        {weeks.map(({ from, km, partial }, index) => (
          <Rect
            key={from}
            x={x(index) - width / 2}
            y={y(km)}
            width={width}
            height={y(0) - y(km)}
            rx={width / 10}
            fill={partial ? palette.greenTint : palette.green}
            stroke={partial ? palette.green : 'none'}
          />
        ))}
        {target > 0 && (
          <Line
            x1={left}
            x2={right}
            y1={y(target)}
            y2={y(target)}
            stroke={palette.ink}
            strokeWidth={2}
            strokeDasharray="6 4"
          />
        )}
      </>
    );
  }

  return (
    <Panel title={name}>
      <WeekChart
        name={name}
        weeks={weeks}
        values={[target, ...weeks.map((week) => week.km)]}
        describe={(week) => showDistance(week.km, unit)}
      >
        {draw}
      </WeekChart>
      {legend.length > 0 && <Words look="note">{legend.join(' ')}</Words>}
    </Panel>
  );
}
