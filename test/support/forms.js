import { formOfNewTrip, tripSchema } from '../../src/rules/tripForm';
import { PLATE } from './trips';

/** { values } when the schema accepts what was typed, and otherwise { errors } by field name. */
export function submit(schema, typed) {
  const { data, error } = schema.safeParse(typed);
  if (!error) return { values: data };
  return { errors: Object.fromEntries(error.issues.map((it) => [it.path.join('.'), it.message])) };
}

export const submitTrip = (typed, completed = false) =>
  submit(tripSchema({ unit: 'km', completed }), typed);

/** A new trip's form with its route and start km typed in. */
export function filledForm({ category, cargo, ...typed } = {}) {
  const form = formOfNewTrip({ plateId: PLATE.id, category }, Date.parse('2027-03-29T05:00:00Z'));
  const route = { loadingPoint: 'Bursa', deliveryPoint: 'Gemlik', startKm: '1000' };
  return { ...form, ...route, ...typed, cargo: { ...form.cargo, ...cargo } };
}
