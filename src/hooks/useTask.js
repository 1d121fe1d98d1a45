import { useCallback, useEffect, useRef, useState } from 'react';
import { Refusal } from '../rules/refusal';
import { ProNeeded } from '../rules/tiers';
import { usePrompts } from './usePrompts';

const UNEXPECTED = "That didn't work. Please try again.";

export const messageOf = (error) => (error instanceof Refusal ? error.message : UNEXPECTED);

/**
 * `run(job)` does what the user asked for, one job at a time, so a double tap does it once. A job
 * that needs Pro opens the Pro sheet and then runs again. Any other failure is shown, with Retry
 * where that can help. The job gets `onProgress(done, total)`.
 */
export function useTask() {
  const { notify, offerPro, explainDenial } = usePrompts();
  const [busy, setBusy] = useState(false);
  const [progress, setProgress] = useState(null);
  const running = useRef(false);
  const withdrawNotice = useRef(null);
  useEffect(() => () => withdrawNotice.current?.(), []);

  const run = useCallback(
    async function attempt(job) {
      if (running.current) return;
      running.current = true;
      withdrawNotice.current?.();
      setBusy(true);
      let failure = null;
      try {
        await job((done, total) => setProgress(total ? Math.floor((100 * done) / total) : null));
      } catch (error) {
        failure = error;
      }
      running.current = false;
      setBusy(false);
      setProgress(null);

      if (!failure) return;
      if (failure instanceof ProNeeded) {
        if (await offerPro(failure.message)) await attempt(job);
      } else if (failure.code === 'denied') {
        await explainDenial();
      } else {
        const retry = failure.canRetry === false ? null : () => attempt(job);
        withdrawNotice.current = notify({ message: messageOf(failure), failed: true, retry });
      }
    },
    [notify, offerPro, explainDenial],
  );

  return { run, busy, progress };
}
