import { counted } from './text';

/** What a restore or an import brings, in lines of `text`, and whether that is nothing. */
export function describeTransfer({
  newTrips,
  updatedTrips,
  newPlates,
  files,
  missingFiles,
  settings,
}) {
  const gains = [
    [newTrips, 'new trip'],
    [updatedTrips, 'updated trip'],
    [newPlates, 'new plate'],
    [files, 'file'],
    [settings, 'setting'],
  ]
    .filter(([count]) => count > 0)
    .map(([count, noun]) => counted(count, noun));
  const lines = gains.length ? [...gains] : ['This phone already has everything in it.'];
  if (missingFiles)
    lines.push(`Missing both there and on this phone: ${counted(missingFiles, 'file')}`);
  return { text: lines.join('\n'), isEmpty: gains.length === 0 };
}
