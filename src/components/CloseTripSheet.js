import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useDistanceCheck } from '../hooks/useDistanceCheck';
import { minuteAt } from '../rules/moments';
import { closeSchema, tripFields } from '../rules/tripForm';
import { showRoute } from '../rules/trips';
import { selectUnit } from '../store/selectors';
import { closeTrip } from '../store/tripActions';
import FactList from './FactList';
import FormSheet from './FormSheet';
import LiveDistance from './LiveDistance';
import Words from './Words';

export default function CloseTripSheet({ trip, onClosed, onClose }) {
  const dispatch = useDispatch();
  const unit = useSelector(selectUnit);
  const [record] = useState(() => ({ endAt: minuteAt(Date.now()) }));
  const acceptsDistance = useDistanceCheck();
  const { startKm, endKm, endAt } = tripFields(unit);

  async function save(end) {
    if (!(await acceptsDistance({ ...trip, ...end }))) return false;
    await dispatch(closeTrip(trip.id, end));
    onClosed?.();
    return true;
  }

  return (
    <FormSheet
      title="Close trip"
      intro={
        <>
          <Words look="note" numberOfLines={2}>
            {trip.plateText} · {showRoute(trip)}
          </Words>
          <FactList facts={[{ label: startKm.label, value: startKm.show(trip.startKm) }]} />
        </>
      }
      fields={[endKm, endAt]}
      record={record}
      schema={closeSchema(trip, unit)}
      action="Confirm"
      extras={(form) => ({ endKm: <LiveDistance form={form} field={endKm} trip={trip} /> })}
      onSave={save}
      onClose={onClose}
    />
  );
}
