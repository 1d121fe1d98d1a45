import { breathe } from '../../rules/timeout';

const SLICE_MS = 30;

/** Paces long work. Once a slice of time is used up, a `step` reports and lets the screen draw. */
export function createProgress(onProgress) {
  let done = 0;
  let total = 0;
  let since = Date.now();

  return {
    start(steps) {
      total = Math.max(steps, 1);
      onProgress?.(0, total);
    },

    async step() {
      done += 1;
      if (Math.abs(Date.now() - since) < SLICE_MS) return;
      onProgress?.(Math.min(done, total), total);
      await breathe();
      since = Date.now();
    },

    finish: () => onProgress?.(total, total),
  };
}
