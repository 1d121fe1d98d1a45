import * as z from 'zod/mini';

export const applies = (field, values) => !field.when || field.when(values);

export const inputsOf = (fields, record = {}) =>
  Object.fromEntries(fields.map((field) => [field.name, field.toInput(record[field.name])]));

export const storedShapeOf = (fields) =>
  Object.fromEntries(fields.map((field) => [field.name, field.stored]));

/** Parses what was typed into `fields`. Both `values` and `errors` are keyed by field name. */
export function readFields(fields, typed) {
  const values = {};
  const errors = {};
  for (const field of fields) {
    const { value, error } = applies(field, typed)
      ? field.parse(typed[field.name], typed)
      : { value: field.empty };
    if (error) errors[field.name] = error;
    else values[field.name] = value;
  }
  return { values, errors };
}

/** A zod schema for a form, from a function that gives { values, errors } for its input. */
export const schemaFrom = (read) =>
  z.transform((typed, context) => {
    const { values, errors } = read(typed);
    for (const [name, message] of Object.entries(errors)) {
      context.issues.push({ code: 'custom', path: name.split('.'), message, input: typed });
    }
    return values;
  });

export const schemaOf = (fields) => schemaFrom((typed) => readFields(fields, typed));
