import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { Refusal } from '../rules/refusal';
import { counted } from '../rules/text';
import { ProNeeded } from '../rules/tiers';
import { attachFile, pickFiles } from '../store/attachmentActions';
import { useWorkInProgress } from './useFrame';
import { messageOf, useTask } from './useTask';

function asOneRefusal(errors) {
  if (errors.length === 1) return errors[0];
  const causes = [...new Set(errors.map(messageOf))].slice(0, 3).join(' ');
  return new Refusal(`${counted(errors.length, 'file')} were not added. ${causes}`, {
    canRetry: errors.some((error) => error.canRetry),
  });
}

/** One bad file does not stop the others. Retry, or getting Pro, goes on with those left over. */
export function useAttach() {
  const dispatch = useDispatch();
  const { run, busy, progress } = useTask();
  useWorkInProgress(busy);

  const attachPicks = useCallback(
    (target, pick, onAdded) => {
      let left = null;
      return run(async (onProgress) => {
        const picks = (left ??= await pick());
        const errors = [];
        for (const [done, picked] of picks.entries()) {
          onProgress(done, picks.length);
          try {
            const id = await dispatch(attachFile(target, picked));
            left = left.filter((other) => other !== picked);
            onAdded?.(id);
          } catch (error) {
            if (error instanceof ProNeeded) throw error;
            errors.push(error);
          }
        }
        if (errors.length) throw asOneRefusal(errors);
      });
    },
    [dispatch, run],
  );

  /** `via` is 'camera', 'library' or 'files'. */
  const attach = (target, via, onAdded) =>
    attachPicks(target, () => dispatch(pickFiles(target, via)), onAdded);

  return { attach, attachPicks, busy, progress };
}
