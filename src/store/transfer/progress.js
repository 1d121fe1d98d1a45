import { createTimeSlice } from '../queries/timeSlices';

const SLICE_MS = 30;

/** Paces long work. Once a slice of time is used up, a `step` reports and lets the screen draw. */
export function createProgress(onProgress) {
  let done = 0;
  let total = 0;
  const timeSlice = createTimeSlice(SLICE_MS);

  return {
    start(steps) {
      total = Math.max(steps, 1);
      onProgress?.(0, total);
    },

    async step() {
      done += 1;
      if (!timeSlice.isExpired()) return;
      onProgress?.(Math.min(done, total), total);
      await timeSlice.yieldThread();
    },

    finish: () => onProgress?.(total, total),
  };
}
