const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

class Markup {
  constructor(source) {
    this.source = source;
  }
}

function sourceOf(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(sourceOf).join('');
  if (value === null || value === undefined || value === false) return '';
  return String(value).replace(/[&<>"]/g, (character) => ENTITIES[character]);
}

/**
 * A template tag that escapes every value, unless it was itself made by this tag. Lists are joined,
 * and null, undefined and false give nothing. Attributes take double quotes.
 */
export const markup = (strings, ...values) =>
  new Markup(strings.map((string, index) => string + sourceOf(values[index])).join(''));

/** What a user typed. It is isolated, so a right-to-left name does not reorder its neighbours. */
export const typed = (text) => markup`<bdi>${text}</bdi>`;

export const joined = (parts, separator) =>
  parts.filter(Boolean).map((part, index) => markup`${index > 0 && separator}${part}`);
