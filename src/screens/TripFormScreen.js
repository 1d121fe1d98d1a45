import { useRef } from 'react';
import { useDispatch } from 'react-redux';
import ActionButton from '../components/ActionButton';
import DraftOffers from '../components/DraftOffers';
import Page from '../components/Page';
import SignedWarning from '../components/SignedWarning';
import TripFields from '../components/TripFields';
import { useDistanceCheck } from '../hooks/useDistanceCheck';
import { useTask } from '../hooks/useTask';
import { useTripForm } from '../hooks/useTripForm';
import { hasSignature } from '../rules/handover';
import { saveTrip } from '../store/tripActions';

export default function TripFormScreen({ navigation, route: { params } }) {
  const dispatch = useDispatch();
  const { form, id, trip, unit, completed, finish } = useTripForm(params);
  const acceptsDistance = useDistanceCheck(trip);
  const { run, busy } = useTask();
  const fields = useRef(null);

  async function save(values) {
    if (completed && !(await acceptsDistance(values))) return;
    await dispatch(saveTrip(id, values));
    finish();
    if (trip) navigation.goBack();
    else navigation.replace('TripDetail', { tripId: id });
  }

  const submit = () => run(() => form.handleSubmit(save, () => fields.current.showFirstError())());

  return (
    <Page
      title={trip ? 'Edit trip' : 'New trip'}
      footer={<ActionButton title="Save trip" busy={busy} onPress={submit} />}
    >
      {!params?.tripId && (
        <DraftOffers
          except={id}
          onResume={(tripId) => navigation.replace('TripForm', { tripId })}
        />
      )}
      {trip && hasSignature(trip) && <SignedWarning />}
      <TripFields
        ref={fields}
        form={form}
        unit={unit}
        completed={completed}
        tripId={id}
        trip={trip}
        offersRoutes={!trip && !params?.known}
      />
    </Page>
  );
}
