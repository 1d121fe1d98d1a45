import { showNumber } from '../rules/numbers';
import { space } from '../theme';
import DeviationTile from './DeviationTile';
import FigureTile from './FigureTile';
import SideBySide from './SideBySide';

export default function TotalsTiles({ totals, unit }) {
  return (
    <>
      <SideBySide gap={space.md}>
        <FigureTile label="Vehicles moved" value={showNumber(totals.vehicles)} />
        <FigureTile label={`Total ${unit}`} value={showNumber(totals.km)} />
      </SideBySide>
      <DeviationTile deviation={totals.deviation} unit={unit} />
    </>
  );
}
