import { withTimeout } from '../../rules/timeout';
import { createTimeSlice } from '../queries/timeSlices';

/** Long enough to send the largest file over a poor connection. */
export const SILENCE_MS = 2 * 60 * 1000;

/** The backup as { revision, read }, or null. A store that stays silent is given up on. */
export async function openBackup(backupStore) {
  const backup = await withTimeout(backupStore.restore(), SILENCE_MS);
  const read = (name) => withTimeout(backup.read(name), SILENCE_MS);
  return backup && { revision: backup.revision, read };
}

/** A first backup may take hours, so a write is given up on only once it has stopped reading. */
export async function writeBackup(backupStore, snapshot) {
  const timeSlice = createTimeSlice();
  let isAlive;
  async function read(name) {
    isAlive = true;
    if (timeSlice.isExpired()) await timeSlice.yieldThread();
    return snapshot.read(name);
  }

  const writing = backupStore.write({ ...snapshot, read });
  for (;;) {
    isAlive = false;
    try {
      return await withTimeout(writing, SILENCE_MS);
    } catch (error) {
      if (error.code !== 'timeout' || !isAlive) throw error;
    }
  }
}
