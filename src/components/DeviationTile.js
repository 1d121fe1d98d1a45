import { isOverPlan, showDeviation, showDistance } from '../rules/distances';
import FigureTile from './FigureTile';

function inWords({ km, plannedKm }, unit) {
  const plan = `the planned ${showDistance(plannedKm, unit)}`;
  if (km === 0) return `Exactly ${plan}`;
  return `${showDistance(Math.abs(km), unit)} ${km > 0 ? 'over' : 'under'} ${plan}`;
}

/** With a `unit`, the figure is also put in words. */
export default function DeviationTile({ deviation, unit }) {
  return (
    <FigureTile
      label="Deviation"
      value={showDeviation(deviation)}
      note={unit && deviation ? inWords(deviation, unit) : undefined}
      tone={isOverPlan(deviation) ? 'warning' : undefined}
    />
  );
}
