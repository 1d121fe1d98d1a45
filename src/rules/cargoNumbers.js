import { asCode } from './text';

export function parseContainerId(text) {
  const value = asCode(text);
  return /^[A-Z]{4}\d{7}$/.test(value)
    ? { value }
    : { error: 'Container ID must be 4 letters and 7 digits, such as HLXU2008419.' };
}

// ISO 6346 counts letters up from 10 and skips the multiples of 11.
const CONTAINER_VALUES = '0123456789A_BCDEFGHIJK_LMNOPQRSTU_VWXYZ';

export function containerIdWarning(id) {
  const sum = [...id.slice(0, 10)].reduce(
    (total, character, place) => total + CONTAINER_VALUES.indexOf(character) * 2 ** place,
    0,
  );
  return (sum % 11) % 10 === Number(id[10])
    ? null
    : "The check digit doesn't match. Compare the ID with the container. You can still save.";
}

export function parseUnNumber(text) {
  const [, digits] = /^(?:UN)?(\d{4})$/.exec(asCode(text)) ?? [];
  return digits
    ? { value: `UN${digits}` }
    : { error: 'UN number must be UN and 4 digits, such as UN1203.' };
}

export const ADR_CLASSES =
  '1 1.1 1.2 1.3 1.4 1.5 1.6 2 2.1 2.2 2.3 3 4.1 4.2 4.3 5.1 5.2 6.1 6.2 7 8 9'.split(' ');

export const hasPackingGroup = (adrClass) => !/^(1|2|5\.2|6\.2|7)/.test(adrClass ?? '');
