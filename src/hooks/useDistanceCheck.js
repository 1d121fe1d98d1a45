import { useRef } from 'react';
import { useSelector } from 'react-redux';
import { actualKm, isUnlikelyDistance, showDistance } from '../rules/distances';
import { selectUnit } from '../store/selectors';
import { usePrompts } from './usePrompts';

const figuresOf = (trip) => trip && [trip.startKm, trip.endKm, trip.plannedKm].join();

/** Returns `accepts(trip)`, which asks once about a distance that can hardly be right. */
export function useDistanceCheck(savedTrip) {
  const { confirm } = usePrompts();
  const unit = useSelector(selectUnit);
  const accepted = useRef(figuresOf(savedTrip));

  return async (trip) => {
    if (!isUnlikelyDistance(trip) || accepted.current === figuresOf(trip)) return true;
    const plan = trip.plannedKm ? `, and the plan was ${showDistance(trip.plannedKm, unit)}` : '';
    const sure = await confirm({
      title: `Is ${showDistance(actualKm(trip), unit)} right?`,
      message: `The odometer goes from ${trip.startKm} to ${trip.endKm}${plan}.`,
      action: 'Yes, save',
      keep: 'Correct it',
    });
    if (sure) accepted.current = figuresOf(trip);
    return sure;
  };
}
