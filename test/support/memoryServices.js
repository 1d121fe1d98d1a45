import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { createElement } from 'react';
import { createBillingStandIn } from '../../dev/standIns/billing';
import { createMemoryFiles } from './memoryFiles';
import { openSqlDatabase } from './sqlDatabase';

/** The content of a file that `photos.encode` refuses, as it does an empty one or a PDF. */
export const NOT_AN_IMAGE = 'not an image';

const CAMERA_SIZE = { width: 4000, height: 3000 };

// The bytes pass through unchanged, so a test can follow a picture from the picker to the PDF.
function createPhotos(disk, encoded) {
  return {
    async encode(uri, options) {
      const bytes = uri.startsWith('data:')
        ? Buffer.from(uri.split(',')[1], 'base64')
        : Buffer.from(disk.bytesOf(uri));
      const opening = bytes.toString('latin1', 0, NOT_AN_IMAGE.length);
      if (opening === '' || opening === NOT_AN_IMAGE || opening.startsWith('%PDF')) {
        throw new Error('The file is not an image.');
      }
      encoded.push({ uri, ...options });
      const scale = Math.min(1, options.longEdge / CAMERA_SIZE.width);
      return {
        uri: disk.put(bytes, options.format === 'png' ? 'encoded.png' : 'encoded.jpg'),
        width: Math.round(CAMERA_SIZE.width * scale),
        height: Math.round(CAMERA_SIZE.height * scale),
        ...(options.base64 && { base64: bytes.toString('base64') }),
      };
    },
  };
}

function createPickers(disk) {
  const queued = { camera: [], library: [], documents: [], pendingPhotos: [] };

  function queuePick(picker, outcome) {
    const toPick = ({ name = 'photo.jpg', mime = 'image/jpeg', content = name, uri }) => ({
      uri: uri ?? disk.put(content, name),
      name,
      mime,
    });
    queued[picker].push(Array.isArray(outcome) ? outcome.map(toPick) : outcome);
  }

  async function next(picker, limit) {
    const outcome = queued[picker].shift() ?? [];
    if (outcome === 'denied') throw Object.assign(new Error('Not allowed.'), { code: 'denied' });
    if (!Array.isArray(outcome)) throw outcome;
    return outcome.slice(0, limit);
  }

  const pickers = {
    camera: () => next('camera', 1),
    library: ({ limit } = {}) => next('library', limit),
    documents: ({ multiple } = {}) => next('documents', multiple ? undefined : 1),
    pendingPhotos: () => next('pendingPhotos'),
  };
  return { pickers, queuePick };
}

function createLock(state) {
  return {
    readFlag: async () => state.flag,
    async writeFlag(on) {
      state.flag = on;
    },
    enrolment: async () => state.enrolment,
    async verify(reason) {
      state.prompts.push(reason);
      return state.approves && state.enrolment !== 'none';
    },
    async shield(on) {
      state.shielded = on;
    },
  };
}

// Host elements are named as text because the benchmarks load this file without React Native.
// A test picks with `fireEvent.changeText(screen.getByLabelText(label), '2027-03-29T11:00')`.
function MomentPicker({ label, value, onChange, children }) {
  const input = createElement('TextInput', { 'aria-label': label, value, onChangeText: onChange });
  return createElement('View', null, children, input);
}

/**
 * One phone's services, in memory. Handing the same object to a second store is a relaunch.
 *
 * An override is laid over the service of its name (`{ print: { toPdf } }`), and `undefined`
 * removes that service. `services.handles` is the test's side:
 * - put(content, name) → uri, bytesOf(uri), textOf(uri), keptPaths(), temporaryUris()
 * - queuePick('camera' | 'library' | 'documents' | 'pendingPhotos', outcome), where the outcome is
 *   [{ name, mime, content or uri }], 'denied' or an Error; with nothing queued the user cancels
 * - encoded, printed [{ html, name, uri }], shared [{ uri, name, mime, bytes }]
 * - lock { flag, enrolment, approves, prompts, shielded }, settingsOpened, splashHidden
 * - billing, with grantPro() and expire()
 */
export async function createMemoryServices(overrides = {}) {
  const { files, disk } = createMemoryFiles();
  const { pickers, queuePick } = createPickers(disk);
  const handles = {
    ...disk,
    queuePick,
    encoded: [],
    printed: [],
    shared: [],
    lock: { flag: false, enrolment: 'biometrics', approves: true, prompts: [], shielded: false },
    settingsOpened: 0,
    splashHidden: false,
    billing: createBillingStandIn(),
  };
  // Opened on first use, because sql.js needs WebAssembly and `node --jitless` has none.
  let database;

  const services = {
    handles,
    newId: () => randomUUID(),
    region: () => ({ decimal: '.', currency: 'EUR' }),
    splash: {
      async hide() {
        handles.splashHidden = true;
      },
    },
    records: { open: () => (database ??= openSqlDatabase()) },
    files,
    photos: createPhotos(disk, handles.encoded),
    pickers: {
      ...pickers,
      async openSettings() {
        handles.settingsOpened += 1;
      },
    },
    print: {
      async toPdf(html, name) {
        const uri = disk.put('%PDF-1.4', name);
        handles.printed.push({ html, name, uri });
        return uri;
      },
    },
    share: {
      async send(uri, { name, mime }) {
        handles.shared.push({ uri, name, mime, bytes: disk.bytesOf(uri) });
      },
    },
    lock: createLock(handles.lock),
    MomentPicker,
    billing: handles.billing,
  };

  for (const [name, override] of Object.entries(overrides)) {
    const isPartial = services[name] && override && typeof override === 'object';
    services[name] = isPartial ? { ...services[name], ...override } : override;
  }
  return services;
}
