import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { lendUntilNextLaunch, newScratchFile } from './scratch';

// The receiver sees the file's own name, and a kept file is named by its id.
async function underName(file, name) {
  if (file.name === name) return file;
  const copy = newScratchFile(name);
  await file.copy(copy);
  return copy;
}

export const share = {
  /** Resolves when the share sheet has closed, whether or not anything was sent. */
  async send(uri, { name, mime }) {
    const file = await underName(new File(uri), name);
    // On Android a mail app may read its attachment well after the sheet has closed.
    lendUntilNextLaunch(file);
    await shareAsync(file.uri, { mimeType: mime, dialogTitle: name });
  },
};
