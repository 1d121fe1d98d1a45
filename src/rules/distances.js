import { showNumber, showSigned } from './numbers';

/** The unit is a label: readings are stored as typed and never converted. */
export const UNITS = { km: { label: 'km' }, mi: { label: 'mi' } };

export const NOTHING = '—';

export const actualKm = ({ startKm, endKm }) => (endKm === null ? null : endKm - startKm);

/** { km, plannedKm }, or null for a trip with no plan or no end yet. */
export function deviationOf(trip) {
  if (trip.endKm === null || !trip.plannedKm) return null;
  return { km: actualKm(trip) - trip.plannedKm, plannedKm: trip.plannedKm };
}

/** One decimal, half away from zero, worked in whole numbers: '10.0', '-2.2', never '-0.0'. */
export function deviationPercent({ km, plannedKm }) {
  const tenths = Math.floor((Math.abs(km) * 2000 + plannedKm) / (2 * plannedKm));
  return `${km < 0 && tenths ? '-' : ''}${Math.floor(tenths / 10)}.${tenths % 10}`;
}

export const showDeviation = (deviation) =>
  deviation ? `${showSigned(deviation.km)} (${showNumber(deviationPercent(deviation))}%)` : NOTHING;

export const isOverPlan = (deviation) => deviation !== null && deviation.km > 0;

export const showDistance = (km, unit) => (km === null ? NOTHING : `${showNumber(km)} ${unit}`);

/** True for a distance that is more likely a mistyped reading than a drive. */
export function isUnlikelyDistance(trip) {
  const actual = actualKm(trip);
  if (actual === null) return false;
  const plan = trip.plannedKm;
  return plan ? actual > 3 * plan && actual - plan > 100 : actual > 5000;
}
