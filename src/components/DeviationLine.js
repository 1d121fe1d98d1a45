import { Circle, Path } from 'react-native-svg';
import { deviationPercent, showDeviation } from '../rules/distances';
import { palette } from '../theme';
import Panel from './Panel';
import WeekChart from './WeekChart';

const NAME = 'Deviation by week, %';
const ROOM_FOR_DOTS = 10;

const describe = ({ deviation }) => (deviation ? showDeviation(deviation) : 'No planned trips');

/** A week with no planned trip is a gap in the line. */
export default function DeviationLine({ weeks }) {
  const percents = weeks.map(({ deviation }) => deviation && Number(deviationPercent(deviation)));
  const has = (index) => typeof percents[index] === 'number';

  function draw({ slot, x, y }, chosen) {
    const steps = percents.map((percent, i) =>
      has(i) ? `${has(i - 1) ? 'L' : 'M'}${x(i)} ${y(percent)}` : '',
    );
    const needsDot = (i) => slot >= ROOM_FOR_DOTS || i === chosen || !(has(i - 1) || has(i + 1));
    return (
      <>
        <Path
          d={steps.join('')}
          fill="none"
          stroke={palette.orange}
          strokeWidth={slot >= ROOM_FOR_DOTS ? 2.5 : 1.5}
          strokeLinejoin="round"
        />
        {percents.map(
          (percent, i) =>
            has(i) &&
            needsDot(i) && (
              <Circle
                key={weeks[i].from}
                cx={x(i)}
                cy={y(percent)}
                r={i === chosen ? 5 : 3}
                fill={palette.orange}
              />
            ),
        )}
      </>
    );
  }

  return (
    <Panel title={NAME}>
      <WeekChart
        name={NAME}
        weeks={weeks}
        values={percents.filter((_, i) => has(i))}
        describe={describe}
      >
        {draw}
      </WeekChart>
    </Panel>
  );
}
