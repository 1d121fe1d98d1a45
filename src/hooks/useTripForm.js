import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useSelector, useStore } from 'react-redux';
import { preselectedPlate } from '../rules/plates';
import { formOfNewTrip, formOfTrip, tripSchema } from '../rules/tripForm';
import { isCompleted } from '../rules/trips';
import { selectTrip, selectUnit } from '../store/selectors';
import { useDraft } from './useDraft';
import { useLeaveGuard } from './useLeaveGuard';
import { useServices } from './useServices';

function newTripValues(plates, known) {
  const plate = known ? plates.find(({ id }) => id === known.plateId) : preselectedPlate(plates);
  return formOfNewTrip({ category: plate?.category, ...known, plateId: plate?.id }, Date.now());
}

function startOf(state, id, known) {
  const trip = selectTrip(state, id);
  const saved = trip && formOfTrip(trip);
  const draft = state.drafts[id];
  const values = { ...(saved ?? newTripValues(state.plates, known)), ...structuredClone(draft) };
  return { id, trip, saved, values, resumed: Boolean(draft) };
}

/**
 * The form of the trip or draft with `tripId`, or of a new trip that starts from `known` values.
 * It keeps a draft and guards against leaving until `finish` is called.
 */
export function useTripForm({ tripId, known } = {}) {
  const store = useStore();
  const { newId } = useServices();
  const unit = useSelector(selectUnit);
  const [{ id, trip, saved, values, resumed }] = useState(() =>
    startOf(store.getState(), tripId ?? newId(), known),
  );
  const completed = Boolean(trip) && isCompleted(trip);

  const form = useForm({
    defaultValues: values,
    resolver: zodResolver(tripSchema({ unit, completed })),
    shouldFocusError: false,
  });
  const unsaved = form.formState.isDirty || resumed;
  const endDraft = useDraft(form, { id, saved, unsaved });
  const allowLeaving = useLeaveGuard(unsaved, endDraft);

  function finish() {
    endDraft();
    allowLeaving();
  }

  return { form, id, trip, unit, completed, finish };
}
