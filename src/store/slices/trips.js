import { createAction } from '@reduxjs/toolkit';
import { dropTrip, putTrips } from '../pages';
import { logbookReplaced } from './shared';

export const tripSaved = createAction('trips/saved');
export const tripsSaved = createAction('trips/savedMany');
export const tripDeleted = createAction('trips/deleted');

const NO_PAGES = [];

// A plain reducer: Immer would draft and freeze its way through the logbook.
export default function pages(state = NO_PAGES, action) {
  if (tripSaved.match(action)) return putTrips(state, [action.payload]);
  if (tripsSaved.match(action)) return putTrips(state, action.payload);
  if (tripDeleted.match(action)) return dropTrip(state, action.payload);
  if (logbookReplaced.match(action)) return action.payload.pages;
  return state;
}
