import { useWatch } from 'react-hook-form';
import { actualKm, deviationOf, showDistance } from '../rules/distances';
import DeviationTile from './DeviationTile';
import FigureTile from './FigureTile';
import SideBySide from './SideBySide';

/** The actual distance and the deviation, as the end reading is typed. */
export default function LiveDistance({ form, field, trip }) {
  const { value } = field.parse(useWatch({ control: form.control, name: field.name }));
  const closed = { ...trip, endKm: value >= trip.startKm ? value : null };
  return (
    <SideBySide uneven>
      <FigureTile label="Actual" value={showDistance(actualKm(closed), field.unit)} />
      <DeviationTile deviation={deviationOf(closed)} />
    </SideBySide>
  );
}
