import { useSelector } from 'react-redux';
import { showRoute } from '../rules/trips';
import { selectActiveTrips, selectPlates } from '../store/selectors';
import AddPlateButton from './AddPlateButton';
import Cluster from './Cluster';
import Field from './Field';
import Pill from './Pill';
import PillRow from './PillRow';

/** The saved plates, and the deleted one that the `trip` being edited may still be on. */
export default function PlateControl({
  ref,
  field,
  value,
  error,
  onChange,
  tripId,
  trip,
  category,
  onPlate,
}) {
  const plates = useSelector(selectPlates);
  const running = useSelector(selectActiveTrips).find(
    (other) => other.plateId === value && other.id !== tripId && !trip?.endAt,
  );
  const labels = new Map(plates.map(({ id, plate }) => [id, plate]));
  if (trip) labels.set(trip.plateId, trip.plateText);

  function choose(plateId, plate = plates.find(({ id }) => id === plateId)) {
    onChange(plateId);
    if (plate && plateId !== value) onPlate(plate, value);
  }

  return (
    <Field
      ref={ref}
      label={field.label}
      error={error}
      warning={running && `This plate already has an active trip: ${showRoute(running)}.`}
    >
      <Cluster>
        {labels.size > 0 && (
          <PillRow
            label={field.label}
            options={[...labels].map(([id, label]) => ({ value: id, label }))}
            value={value}
            onChange={choose}
          />
        )}
        <AddPlateButton
          Button={Pill}
          look="offer"
          category={category}
          onSaved={(plate) => choose(plate.id, plate)}
        />
      </Cluster>
    </Field>
  );
}
