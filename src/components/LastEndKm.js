import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { lowOdometerWarning } from '../rules/tripForm';
import { lastEndKm } from '../store/queries/plateHistory';
import { selectPages } from '../store/selectors';
import Cluster from './Cluster';
import FieldNote from './FieldNote';
import Pill from './Pill';

/** Offers the plate's last reading, and warns of a lower one. The truck may have run on since. */
export default function LastEndKm({ form, field, tripId }) {
  const [plateId, startAt, typed] = useWatch({
    control: form.control,
    name: ['plateId', 'startAt', 'startKm'],
  });
  const pages = useSelector(selectPages);
  const last = useMemo(
    () => lastEndKm(pages, { id: tripId, plateId, startAt }),
    [pages, tripId, plateId, startAt],
  );
  if (last === null) return null;
  if (typed)
    return <FieldNote warning={lowOdometerWarning(field.parse(typed).value, last, field.unit)} />;

  const fill = () =>
    form.setValue('startKm', field.toInput(last), { shouldDirty: true, shouldValidate: true });
  return (
    <Cluster>
      <Pill
        look="offer"
        icon="speedometer-outline"
        title={`Use last end ${field.unit}: ${last}`}
        onPress={fill}
      />
    </Cluster>
  );
}
