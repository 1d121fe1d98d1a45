import { dayOf } from '../../rules/moments';
import { PERIODS } from '../../rules/periods';

export const selectIsWaiting = ({ backup }) => backup.changes !== backup.backedUp;

/** 'upToDate', 'waiting', 'running', 'failed' (waiting after a failed try) or 'restoreFirst'. */
export const selectBackupStatus = (state) =>
  state.transfer.run ?? (selectIsWaiting(state) ? 'waiting' : 'upToDate');

export const selectLastExportAt = (state) => state.backup.lastExportAt;

/** Whether some change is in no copy, and the first trip and every copy are a month old or more. */
export function selectNeedsExport({ pages, backup, settings }, today) {
  const firstTrip = pages.find((page) => page.length)?.[0];
  if (!firstTrip || [backup.backedUp, backup.exported].includes(backup.changes)) return false;
  return [firstTrip.createdAt, backup.lastExportAt, settings.lastBackupAt]
    .filter(Boolean)
    .every((moment) => PERIODS.monthly.step(dayOf(moment), 1) <= today);
}
