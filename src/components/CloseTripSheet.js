import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useDistanceCheck } from '../hooks/useDistanceCheck';
import { usePrompts } from '../hooks/usePrompts';
import { buildEndTimeQuestion, isDefaultEndTimeUnlikely } from '../rules/endTime';
import { minuteAt, showMoment } from '../rules/moments';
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
  const { confirm } = usePrompts();
  const { startKm, startAt, endKm, endAt } = tripFields(unit);
  const startFacts = [
    { label: startAt.label, value: showMoment(trip.startAt) },
    { label: startKm.label, value: startKm.show(trip.startKm) },
  ];

  async function confirmEndTime(endTime) {
    const isDefault = endTime === record.endAt;
    if (!isDefault || !isDefaultEndTimeUnlikely(trip, Date.now())) return true;
    return confirm(buildEndTimeQuestion(trip, endTime));
  }

  async function confirmEnd(end) {
    return (await acceptsDistance({ ...trip, ...end })) && confirmEndTime(end.endAt);
  }

  async function saveEnd(end) {
    await dispatch(closeTrip(trip.id, end));
    onClosed?.();
  }

  return (
    <FormSheet
      title="Close trip"
      intro={
        <>
          <Words look="note" numberOfLines={2}>
            {trip.plateText} · {showRoute(trip)}
          </Words>
          <FactList facts={startFacts} />
        </>
      }
      fields={[endKm, endAt]}
      record={record}
      schema={closeSchema(trip, unit)}
      action="Confirm"
      extras={(form) => ({ endKm: <LiveDistance form={form} field={endKm} trip={trip} /> })}
      confirmSave={confirmEnd}
      onSave={saveEnd}
      onClose={onClose}
    />
  );
}
