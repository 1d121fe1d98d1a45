import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { GROUPS } from '../rules/attachments';
import { findInterruptedPhotos } from '../store/attachmentActions';
import { useAttach } from './useAttach';
import { usePrompts } from './usePrompts';

const NOT_RECOVERED = "Your last photo couldn't be recovered. Please take it again.";

/** Attaches the photo that was being taken when Android killed the process. */
export function useInterruptedPhoto() {
  const dispatch = useDispatch();
  const { attachPicks } = useAttach();
  const { notify } = usePrompts();

  useEffect(() => {
    async function recoverPhotos() {
      try {
        const { target, picks } = await dispatch(findInterruptedPhotos());
        if (!picks.length) return;
        const message = `Your last photo was added to ${GROUPS[target.kind].label}.`;
        const notifyAdded = () => notify({ message });
        await attachPicks(target, () => picks, notifyAdded);
      } catch {
        notify({ message: NOT_RECOVERED, failed: true });
      }
    }

    recoverPhotos();
    // The picker's result is delivered as the activity resumes, which can be after this mount.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') recoverPhotos();
    });
    return () => subscription.remove();
  }, [attachPicks, dispatch, notify]);
}
