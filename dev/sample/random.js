/** Seeded randomness (mulberry32), so that one seed always gives one logbook. */
export function createRandom(seed) {
  let state = seed;

  function bits() {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return (mixed ^ (mixed >>> 14)) >>> 0;
  }

  const fraction = () => bits() / 2 ** 32;
  const between = (low, high) => low + Math.floor(fraction() * (high - low + 1));
  const hex = () => bits().toString(16).padStart(8, '0');

  return {
    between,
    chance: (probability) => fraction() < probability,
    pick: (items) => items[between(0, items.length - 1)],
    digits: (length) => String(between(0, 10 ** length - 1)).padStart(length, '0'),
    uuid() {
      const [first, second] = [hex(), hex()];
      const middle = [first.slice(0, 4), `4${first.slice(5)}`, `a${second.slice(5)}`];
      return [hex(), ...middle, second.slice(0, 4) + hex()].join('-');
    },
  };
}
