import { CATEGORIES } from './categories';
import { actualKm, deviationOf, NOTHING, showDeviation, showDistance } from './distances';

// What is read off a trip, the same way for screens and for documents.

export const STATUSES = { active: { label: 'Active' }, completed: { label: 'Completed' } };

export const isCompleted = (trip) => trip.status === 'completed';

/** The moment that a trip is filed under: its end, or its start while it runs. */
export const filedAt = (trip) => trip.endAt ?? trip.startAt;

// Crockford's alphabet has no I, L, O or U, so a reference survives being read out.
const REFERENCE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export function referenceOf({ id }) {
  const bits = parseInt(id.slice(0, 8), 16);
  let reference = '';
  for (let shift = 27; shift > 0; shift -= 5)
    reference += REFERENCE_ALPHABET[(bits >>> shift) & 31];
  return reference;
}

export const showRoute = (trip) => `${trip.loadingPoint} → ${trip.deliveryPoint}`;

export const vehiclesOf = (trip) =>
  CATEGORIES[trip.category].perVehicle
    ? Math.max(trip.vehiclesCount, trip.categoryData.chassisNumbers.length)
    : 0;

/** The values of the category's fields. The vehicle count is stored on the trip itself. */
export const cargoOf = (trip) => ({ ...trip.categoryData, vehiclesCount: vehiclesOf(trip) });

/** Such as '9 vehicles', or null when nothing was said about the cargo. */
const cargoHeadline = (trip) => CATEGORIES[trip.category].headline(cargoOf(trip));

/** Such as 'Automotive · 9 vehicles'. */
export const showCargo = (trip) =>
  [CATEGORIES[trip.category].label, cargoHeadline(trip)].filter(Boolean).join(' · ');

/** The category and its filled fields, as [{ label, value }] ready to show. */
export function cargoFacts(trip) {
  const { label, fields } = CATEGORIES[trip.category];
  const cargo = cargoOf(trip);
  return [
    { label: 'Category', value: label },
    ...fields
      .filter((field) => cargo[field.name] !== null)
      .map((field) => ({ label: field.label, value: field.show(cargo[field.name]) })),
  ];
}

export const distanceFacts = (trip, unit) => [
  { label: `Start ${unit}`, value: String(trip.startKm) },
  { label: `End ${unit}`, value: String(trip.endKm ?? NOTHING) },
  { label: 'Planned', value: showDistance(trip.plannedKm, unit) },
  { label: 'Actual', value: showDistance(actualKm(trip), unit) },
  { label: 'Deviation', value: showDeviation(deviationOf(trip)) },
];

export const paperworkFacts = (trip) =>
  [
    { label: 'Client', value: trip.client },
    { label: 'Waybill number', value: trip.waybillNo },
    { label: 'Notes', value: trip.notes },
  ].filter((fact) => fact.value);
