import * as z from 'zod/mini';
import { CHASSIS_PATTERN, readChassisList } from './chassis';
import { LIMITS } from './limits';
import { parseDecimal, parseWhole, showNumber, showSigned } from './numbers';
import { shortened, tidy, visible } from './text';

/*
 * A field describes one input for everything that handles it.
 *
 *   name, label   its key in the record, and its words on screen and on paper
 *   input         which control takes it: text, choice, toggle, moment or chassis
 *   keyboard      for text: words, sentences, code, whole, decimal or signed
 *   required      whether it may be left empty; `empty` is then stored
 *   parse(raw)    what was typed → { value } or { error }
 *   toInput(v)    the reverse
 *   show(v)       the value for people to read
 *   warn(v)       a doubt that does not block saving
 *   when(values)  whether it applies, given the fields beside it
 *   stored        the zod schema of the stored value
 */

const isBlank = (raw) =>
  raw === null || raw === undefined || (typeof raw === 'string' && !tidy(raw));

function field({ read, stored, empty = null, max = LIMITS.fieldLength, ...description }) {
  const { label, required, missing = `${label} is required.` } = description;
  return {
    input: 'text',
    empty,
    toInput: (value) => String(value ?? ''),
    show: String,
    stored: required || empty !== null ? stored : z.nullable(stored),
    parse(raw, values) {
      if (isBlank(raw)) return required ? { error: missing } : { value: empty };
      const length = typeof raw === 'string' ? visible(raw).trim().length : 0;
      if (length > max) {
        return { error: `${label} can't be longer than ${max} characters. This has ${length}.` };
      }
      return read(raw, values);
    },
    ...description,
  };
}

const storedText = (required, max) =>
  z.string().check(z.minLength(required ? 1 : 0), z.maxLength(max));

export const textField = (description) =>
  field({
    keyboard: 'words',
    read: (raw) => ({ value: tidy(raw) }),
    // Upper-casing can lengthen a plate that was within the limit as typed.
    stored: storedText(description.required, 3 * LIMITS.fieldLength),
    ...description,
  });

export const notesField = (description) =>
  field({
    keyboard: 'sentences',
    multiline: true,
    max: LIMITS.notesLength,
    read: (raw) => ({ value: visible(raw).replace(/\r\n?/g, '\n').trim() }),
    stored: storedText(false, LIMITS.notesLength),
    ...description,
  });

/** A number in a fixed format, which `read` checks and normalises. */
export const codeField = ({ read, ...description }) =>
  field({
    keyboard: 'code',
    read,
    stored: z.string().check(z.refine((value) => read(value).value === value)),
    ...description,
  });

export const wholeField = ({ min = 0, max, example, ...description }) =>
  field({
    keyboard: 'whole',
    read: (raw) => parseWhole(raw, { ...description, min, max, example }),
    stored: z.int().check(z.gte(min), z.lte(max)),
    ...description,
  });

export const decimalField = ({ min = 0, max, example, ...description }) =>
  field({
    keyboard: min < 0 ? 'signed' : 'decimal',
    read: (raw) => parseDecimal(raw, { ...description, min, max, example, places: 2 }),
    show: (value) => `${(min < 0 ? showSigned : showNumber)(value)} ${description.unit}`,
    stored: z.number().check(z.gte(min), z.lte(max)),
    ...description,
  });

/** `options` is a list of { value, label }. */
export const choiceField = (description) =>
  field({
    input: 'choice',
    missing: `Choose the ${description.noun ?? description.label}.`,
    read: (value) => ({ value }),
    toInput: (value) => value ?? null,
    show: (value) => description.options.find((option) => option.value === value).label,
    stored: z.literal(description.options.map((option) => option.value)),
    ...description,
  });

export const toggleField = (description) =>
  field({
    input: 'toggle',
    empty: false,
    read: (value) => ({ value }),
    toInput: Boolean,
    show: (value) => (value ? 'Yes' : 'No'),
    stored: z.boolean(),
    ...description,
  });

export const storedMoment = z.iso
  .datetime({ offset: true, precision: 0 })
  .check(z.regex(/^(19[7-9]|2\d\d)\d.*[+-]\d\d:\d\d$/));

export const momentField = (description) =>
  field({
    input: 'moment',
    required: true,
    read: (value) =>
      storedMoment.safeParse(value).success
        ? { value }
        : { error: `Check the year of ${description.label.toLowerCase()}.` },
    stored: storedMoment,
    ...description,
  });

/**
 * In a form this is { rows: [{ number, was }], pending }. `was` is the number under which a row is
 * saved, so that a corrected number keeps its marks. `pending` is typed but not yet in the list.
 * What a pasted list left there comes with its `refusal`, which holds until the text is touched.
 * `skipped` lists the words that pasted lists left out.
 */
export const chassisField = (description) =>
  field({
    input: 'chassis',
    required: true,
    read({ rows, pending, refusal }) {
      if (refusal) return { error: refusal };
      const listed = readChassisList(rows.map((row) => row.number).join('\n'));
      const typed = readChassisList(pending, listed.added);
      const [problem] = [...listed.problems, ...typed.problems];
      if (problem) return { error: problem.error };
      const [word] = [...listed.skipped, ...typed.skipped];
      if (word)
        return { error: `${shortened(word, 24)} isn't a chassis number. Correct or remove it.` };
      const value = [...listed.added, ...typed.added];
      return value.length ? { value } : { error: 'Add at least one chassis number.' };
    },
    toInput: (numbers) => ({
      rows: (numbers ?? []).map((number) => ({ number, was: number })),
      pending: '',
    }),
    show: (numbers) => numbers.join('\n'),
    stored: z.array(z.string().check(z.regex(CHASSIS_PATTERN))).check(
      z.minLength(1),
      z.maxLength(LIMITS.chassisNumbers),
      z.refine((numbers) => new Set(numbers).size === numbers.length),
    ),
    ...description,
  });

/** Options for a choice, from a table whose entries have a label. */
export const optionsOf = (table) =>
  Object.entries(table).map(([value, { label, icon }]) => ({ value, label, icon }));

export const plainOptions = (values) => values.map((value) => ({ value, label: value }));
