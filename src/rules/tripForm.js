import { CATEGORIES } from './categories';
import { getFutureEndWarning } from './endTime';
import { choiceField, momentField, notesField, optionsOf, textField, wholeField } from './fields';
import { inputsOf, readFields, schemaFrom } from './forms';
import { LIMITS } from './limits';
import { minuteAt, showMoment, timeOf } from './moments';
import { counted } from './text';
import { cargoOf } from './trips';

export const categoryField = choiceField({
  name: 'category',
  label: 'Category',
  noun: 'category',
  required: true,
  options: optionsOf(CATEGORIES),
});

/** Every field of a trip but its cargo, by name, labelled in the chosen distance unit. */
export function tripFields(unit) {
  const distance = (name, word, example, required) =>
    wholeField({ name, label: `${word} ${unit}`, unit, max: LIMITS.odometer, example, required });
  const place = (name, label) => textField({ name, label, required: true, suggested: true });
  const fields = [
    textField({
      name: 'plateId',
      label: 'Plate',
      required: true,
      missing: 'Choose or add a plate.',
    }),
    categoryField,
    place('loadingPoint', 'Loading point'),
    place('deliveryPoint', 'Delivery point'),
    momentField({ name: 'startAt', label: 'Start time' }),
    distance('startKm', 'Start', '120500', true),
    distance('plannedKm', 'Planned', '300', false),
    textField({ name: 'client', label: 'Client', suggested: true }),
    distance('endKm', 'End', '120830', true),
    momentField({
      name: 'endAt',
      label: 'End time',
      warn: (endAt) => getFutureEndWarning(endAt, Date.now()),
    }),
    textField({ name: 'waybillNo', label: 'Waybill number', keyboard: 'code' }),
    notesField({ name: 'notes', label: 'Notes' }),
  ];
  return Object.fromEntries(fields.map((field) => [field.name, field]));
}

/** What is wrong with a trip's end, given its start. Values that are missing are passed over. */
export function endErrors({ startKm, endKm, startAt, endAt }, unit) {
  const errors = {};
  if (endKm !== null && endKm < startKm) {
    errors.endKm = `End ${unit} can't be lower than the start, ${startKm}.`;
  }
  if (timeOf(endAt) < timeOf(startAt)) {
    errors.endAt = `End time can't be before the start, ${showMoment(startAt)}.`;
  }
  return errors;
}

function readCargo(category, typed) {
  const { values, errors } = readFields(CATEGORIES[category].fields, typed);
  const { vehiclesCount, ...categoryData } = values;
  const rows = typed.chassisNumbers?.rows ?? [];
  if (vehiclesCount && vehiclesCount < rows.length) {
    errors.vehiclesCount = `Vehicles can't be fewer than the ${counted(rows.length, 'chassis number')}.`;
  }
  return {
    values: {
      categoryData,
      vehiclesCount: Math.max(vehiclesCount ?? 1, categoryData.chassisNumbers?.length ?? 1),
      savedAs: Object.fromEntries(
        rows.filter((row) => row.was).map((row) => [row.number, row.was]),
      ),
    },
    errors: Object.fromEntries(Object.entries(errors).map(([name, e]) => [`cargo.${name}`, e])),
  };
}

/**
 * Gives the trip's fields, and `savedAs`, which maps each chassis number to the one it was saved
 * under. The end is part of the form only for a completed trip.
 */
export function tripSchema({ unit, completed }) {
  const { endKm, endAt, ...start } = tripFields(unit);
  const fields = [...Object.values(start), ...(completed ? [endKm, endAt] : [])];
  return schemaFrom((typed) => {
    const { values, errors } = readFields(fields, typed);
    const cargo = readCargo(typed.category, typed.cargo);
    return {
      values: { ...values, ...cargo.values, plannedKm: values.plannedKm || null },
      errors: { ...endErrors(values, unit), ...errors, ...cargo.errors },
    };
  });
}

export function closeSchema(trip, unit) {
  const { endKm, endAt } = tripFields(unit);
  return schemaFrom((typed) => {
    const { values, errors } = readFields([endKm, endAt], typed);
    return { values, errors: { ...endErrors({ ...trip, ...values }, unit), ...errors } };
  });
}

export const emptyCargo = (category) => inputsOf(CATEGORIES[category].fields);

export const hasCargoInput = ({ category, cargo }) =>
  Object.entries(emptyCargo(category)).some(
    ([name, empty]) => JSON.stringify(cargo[name] ?? empty) !== JSON.stringify(empty),
  );

const tripInputs = (trip) => inputsOf(Object.values(tripFields('km')), trip);

export const formOfTrip = (trip) => ({
  ...tripInputs(trip),
  cargo: inputsOf(CATEGORIES[trip.category].fields, cargoOf(trip)),
});

/** `known` holds what need not be typed: the plate, its category, perhaps a route. */
export function formOfNewTrip({ category = 'GENERAL', ...known }, now) {
  return {
    ...tripInputs({ ...known, category, startAt: minuteAt(now) }),
    cargo: emptyCargo(category),
  };
}

/** What a later trip takes over from this one. Everything else belongs to one load. */
export const routeOf = ({ loadingPoint, deliveryPoint, plannedKm, client }) => ({
  loadingPoint,
  deliveryPoint,
  plannedKm,
  client,
});

export const repeatOf = (trip) => ({
  ...routeOf(trip),
  plateId: trip.plateId,
  category: trip.category,
});

export const returnOf = (trip) => ({
  ...repeatOf(trip),
  loadingPoint: trip.deliveryPoint,
  deliveryPoint: trip.loadingPoint,
});

export const lowOdometerWarning = (startKm, lastEndKm, unit) =>
  lastEndKm !== null && startKm < lastEndKm
    ? `Lower than this plate's last end ${unit}, ${lastEndKm}. You can still save.`
    : null;
