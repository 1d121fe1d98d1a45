import { useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useTask } from './useTask';

/** Builds and shares documents. They go to clients, so "Include receipts" is off again after each. */
export function useSharing() {
  const dispatch = useDispatch();
  const { run, busy, progress } = useTask();
  const [includeReceipts, setIncludeReceipts] = useState(false);

  const share = (shareDocument, subject) =>
    run(async (onProgress) => {
      await dispatch(shareDocument({ ...subject, includeReceipts, onProgress }));
      setIncludeReceipts(false);
    });

  const receiptsSwitch = useMemo(
    () => ({ title: 'Include receipts', on: includeReceipts, onChange: setIncludeReceipts }),
    [includeReceipts],
  );
  return { share, receiptsSwitch, busy, progress };
}
