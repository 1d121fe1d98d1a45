import { strToU8 } from 'fflate';
import { extensionOf, fileName, tripFileName } from '../rules/fileNames';
import { dayAt } from '../rules/moments';
import { Refusal } from '../rules/refusal';

/** Opens the share sheet. It would draw above the lock, so it waits for that to open. */
export const shareFile =
  (uri, { name, mime }) =>
  async (_dispatch, _getState, { share, until }) => {
    await until(({ lock }) => !lock.locked && lock.leftAt === null);
    await share.send(uri, { name, mime });
  };

/** Shares one of a trip's files under a name that says `what` it is. */
export const shareTripFile =
  (trip, { path, mime, what }) =>
  async (dispatch, _getState, { files }) => {
    const uri = await files.uriOf(path);
    if (!uri) throw new Refusal('This file is missing from the phone.');
    await dispatch(shareFile(uri, { name: tripFileName(trip, extensionOf(path), what), mime }));
  };

/** Every stored row as it is, damaged ones too: a line with its key, then a line with its text. */
export const shareRawData =
  () =>
  async (dispatch, _getState, { files, storage }) => {
    const name = fileName(['raw data', dayAt(Date.now())], 'txt');
    const copy = await files.openScratch(name);
    let copied = 0;
    try {
      await storage.table.read(async (rows) => {
        for (const { key, value } of rows) await copy.write(strToU8(`${key}\n${value}\n`));
        copied += rows.length;
      });
    } catch (cause) {
      if (!copied) throw new Refusal("The phone's storage can't be read right now.", { cause });
      await copy.write(strToU8('The rest could not be read.\n'));
    }
    await dispatch(shareFile(await copy.close(), { name, mime: 'text/plain' }));
  };
