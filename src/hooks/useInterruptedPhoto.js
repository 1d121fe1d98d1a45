import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { GROUPS } from '../rules/attachments';
import { findInterruptedPhotos } from '../store/attachmentActions';
import { useAttach } from './useAttach';
import { usePrompts } from './usePrompts';

/** Files the photo that was being taken when Android ended the app. */
export function useInterruptedPhoto() {
  const dispatch = useDispatch();
  const { attachPicks } = useAttach();
  const { notify } = usePrompts();

  useEffect(() => {
    dispatch(findInterruptedPhotos()).then(
      ({ target, picks }) => {
        const tell = () =>
          notify({ message: `Your last photo was added to ${GROUPS[target.kind].label}.` });
        if (picks.length) attachPicks(target, () => picks, tell);
      },
      () =>
        notify({
          message: "Your last photo couldn't be recovered. Please take it again.",
          failed: true,
        }),
    );
  }, [attachPicks, dispatch, notify]);
}
