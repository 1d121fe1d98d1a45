import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { openDatabaseAsync } from 'expo-sqlite';
import { files } from './files';
import { lock } from './lock';
import MomentPicker from './MomentPicker';
import { photos } from './photos';
import { pickers } from './pickers';
import { print } from './print';
import { share } from './share';
import { splash } from './splash';

function region() {
  const [{ decimalSeparator, currencyCode }] = getLocales();
  return { decimal: decimalSeparator === ',' ? ',' : '.', currency: currencyCode ?? null };
}

// On Android, garbage collection of any handle to a cached connection closes it for all handles.
const openDatabase = () => openDatabaseAsync('haulnote.db', { useNewConnection: true });

/** All that the app takes from the phone. An entry file may add `billing` and `backupStore`. */
export const deviceServices = {
  newId: () => randomUUID(),
  region,
  splash,
  records: { open: openDatabase },
  files,
  photos,
  pickers,
  print,
  share,
  lock,
  MomentPicker,
};
