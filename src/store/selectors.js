import { createSelector } from '@reduxjs/toolkit';
import { timeOf } from '../rules/moments';
import { ProNeeded, roomFor, tierAt } from '../rules/tiers';
import { findTrip } from './pages';
import { overviewOf } from './queries/overview';

export const selectPages = (state) => state.pages;
export const selectPlates = (state) => state.plates;
export const selectSettings = (state) => state.settings;
export const selectUnit = (state) => state.settings.unit;
export const selectDrafts = (state) => state.drafts;
export const selectSession = (state) => state.session;
export const selectLock = (state) => state.lock;
export const selectEntitlement = (state) => state.entitlement;

export const selectTrip = (state, id) => findTrip(state.pages, id);

export const selectTripCount = createSelector([selectPages], (pages) =>
  pages.reduce((count, page) => count + page.length, 0),
);

export const selectActiveTrips = createSelector([selectPages], (pages) =>
  pages
    .flatMap((page) => overviewOf(page).active)
    .reverse()
    .sort((a, b) => timeOf(b.startAt) - timeOf(a.startAt)),
);

export const selectTier = (state) => tierAt(state.entitlement, Date.now());
export const selectIsPro = (state) => selectTier(state) !== 'free';

const COUNTS = { trips: selectTripCount, plates: (state) => state.plates.length };

/** Throws ProNeeded unless the tier allows one more of `feature`. */
export function demand(state, feature, used) {
  if (selectIsPro(state)) return;
  if (!roomFor('free', feature, used ?? COUNTS[feature]?.(state))) throw new ProNeeded(feature);
}
