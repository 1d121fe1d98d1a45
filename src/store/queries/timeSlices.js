import { breathe } from '../../rules/timeout';

// Android suspends timers in the background, so nothing here may be awaited inside a commit.

/** Half of a frame at 60 Hz. */
const DEFAULT_SLICE_MS = 8;

/** Tracks how long a job has held the JavaScript thread since it last yielded. */
export function createTimeSlice(durationMs = DEFAULT_SLICE_MS) {
  let startTime = Date.now();
  return {
    // The absolute value covers a system clock that was set back.
    isExpired: () => Math.abs(Date.now() - startTime) >= durationMs,
    async yieldThread() {
      await breathe();
      startTime = Date.now();
    },
  };
}

/** Calls the synchronous `callback(item)` for each of `items`, and yields between time slices. */
export async function forEachInTimeSlices(items, callback) {
  const timeSlice = createTimeSlice();
  for (const item of items) {
    callback(item);
    if (timeSlice.isExpired()) await timeSlice.yieldThread();
  }
}
