// Android suspends timers in the background, so nothing here may be awaited inside a commit.

/** Half of a frame at 60 Hz. */
const DEFAULT_SLICE_MS = 8;
/** Keeps a job progressing while the thread is never idle, such as during fast typing. */
const IDLE_TIMEOUT_MS = 50;

/**
 * Resolves once no input or render is pending, or after IDLE_TIMEOUT_MS. In React Native:
 * - a timer alone would run ahead of React's scheduled renders;
 * - idle callbacks alone would never return to the iOS run loop, which fires every other timer;
 * - `requestIdleCallback` ignores its `timeout` option.
 */
export function waitForIdle() {
  let timeoutId;
  return new Promise((resolve) => {
    setTimeout(() => requestIdleCallback(resolve), 0);
    timeoutId = setTimeout(resolve, IDLE_TIMEOUT_MS);
  }).finally(() => clearTimeout(timeoutId));
}

/** Tracks how long a job has held the JavaScript thread since it last yielded. */
export function createTimeSlice(durationMs = DEFAULT_SLICE_MS) {
  let startTime = Date.now();
  return {
    // The absolute value covers a system clock that was set back.
    isExpired: () => Math.abs(Date.now() - startTime) >= durationMs,
    async yieldThread() {
      await waitForIdle();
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
