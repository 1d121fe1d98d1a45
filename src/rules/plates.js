import { textField, toggleField } from './fields';
import { readFields, schemaFrom } from './forms';
import { nameKey, tidy } from './text';
import { categoryField } from './tripForm';

const SPACES_AND_PUNCTUATION =
  /[\s!-/:-@[-`{-~\u00a1-\u00bf\u2010-\u2027\u2212\u3001\u3002\u30fb]/g;

/** Equal for two ways of writing one plate. */
export const plateKey = (text) => nameKey(text).replace(SPACES_AND_PUNCTUATION, '');

export const PLATE_FIELDS = [
  textField({
    name: 'plate',
    label: 'Plate',
    required: true,
    keyboard: 'code',
    read: (raw) =>
      plateKey(raw)
        ? { value: tidy(raw).toUpperCase() }
        : { error: 'Plate needs at least one letter or digit.' },
  }),
  categoryField,
  toggleField({ name: 'isDefault', label: 'Default plate' }),
];

export function duplicatePlateError({ id, plate }, plates) {
  const twin = plates.find((other) => other.id !== id && plateKey(other.plate) === plateKey(plate));
  return twin ? `${twin.plate} already exists in your plates.` : null;
}

export const plateSchema = (id, plates) =>
  schemaFrom((typed) => {
    const { values, errors } = readFields(PLATE_FIELDS, typed);
    const duplicate = values.plate && duplicatePlateError({ ...values, id }, plates);
    return { values, errors: duplicate ? { ...errors, plate: duplicate } : errors };
  });

/** The plate that a new trip starts with: the default, or the only one. */
export const preselectedPlate = (plates) =>
  plates.length === 1 ? plates[0] : plates.find((plate) => plate.isDefault);
