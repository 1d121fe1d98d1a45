export const DAY = 24 * 60 * 60 * 1000;

/** Holds `Date.now()` at a moment or a time in ms, until `jest.restoreAllMocks()`. Timers run on. */
export const setClock = (at) => jest.spyOn(Date, 'now').mockReturnValue(new Date(at).getTime());

export const moveClock = (ms) => setClock(Date.now() + ms);
