import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { fileUri, thumbnailUri } from '../store/fileActions';

/** Undefined while it is looked up, and null for a missing file. */
export function useFileUri(path, { thumbnail = false } = {}) {
  const dispatch = useDispatch();
  const [found, setFound] = useState({});
  // A restore may bring a missing file back, so it is looked for again after each change.
  const changes = useSelector((state) => (found.uri === null ? state.backup.changes : 0));

  useEffect(() => {
    let wanted = true;
    dispatch(thumbnail ? thumbnailUri(path) : fileUri(path))
      .catch(() => null)
      .then((uri) => wanted && setFound({ path, uri }));
    return () => {
      wanted = false;
    };
  }, [dispatch, path, thumbnail, changes]);

  return found.path === path ? found.uri : undefined;
}
