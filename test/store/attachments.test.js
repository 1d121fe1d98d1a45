import {
  attachFile,
  deleteAttachment,
  findInterruptedPhotos,
  pickFiles,
  saveReceipt,
} from '../../src/store/attachmentActions';
import { thumbnailUri } from '../../src/store/fileActions';
import { chooseLogo } from '../../src/store/settingsActions';
import { shareTripFile } from '../../src/store/shareActions';
import { deleteTrip } from '../../src/store/tripActions';
import { NOT_AN_IMAGE } from '../support/memoryServices';
import { attachPhoto, launchStore, openPhone, signTrip, textAt, tripIn } from '../support/stores';
import { makeTrip } from '../support/trips';

const trip = makeTrip();
const target = { tripId: trip.id, kind: 'arrival' };
const PDF = { name: 'CMR.pdf', mime: 'application/pdf' };
const MB = 1024 * 1024;

let store;
let services;
const attach = (file, kind = 'waybill') => attachPhoto({ store, services }, trip.id, kind, file);
const attachmentsIn = (it) => tripIn(it, trip.id).attachments;

beforeEach(async () => {
  ({ store, services } = await openPhone({ pro: true, trips: [trip] }));
});

test('an image from any picker becomes a JPEG of 2048 px, and a document stays as it is', async () => {
  await attach({ name: 'scan.heic', mime: 'image/heic' });
  await attach(PDF);
  expect(services.handles.encoded).toMatchObject([{ longEdge: 2048, format: 'jpeg' }]);
  expect(attachmentsIn(store)).toMatchObject([
    { mime: 'image/jpeg', localPath: expect.stringMatching(/^files\/.*\.jpg$/) },
    { ...PDF, localPath: expect.stringMatching(/^files\/.*\.pdf$/) },
  ]);
  expect(services.handles.temporaryUris()).toEqual([]);
});

test('a file of 15 MB is kept, and a larger, an empty or an unreadable one is refused', async () => {
  await attach({ ...PDF, content: new Uint8Array(15 * MB) });
  await expect(attach({ ...PDF, content: new Uint8Array(15 * MB + 1) })).rejects.toThrow(/15 MB/);
  await expect(attach({ ...PDF, content: '' })).rejects.toThrow('CMR.pdf is empty');
  await expect(attach({ content: NOT_AN_IMAGE })).rejects.toThrow(/couldn't be read/);
  expect(services.handles.keptPaths()).toHaveLength(1);
});

test('a photo over 15 MB is shrunk, not refused', async () => {
  jest.spyOn(services.photos, 'encode').mockResolvedValue({ uri: services.handles.put('shrunk') });
  await attach({ content: new Uint8Array(16 * MB) });
  expect(await textAt(services, attachmentsIn(store)[0].localPath)).toBe('shrunk');
});

test('a group holds 200 files', async () => {
  for (let count = 0; count < 200; count += 1) await attach(PDF);
  await expect(attach(PDF)).rejects.toThrow(/more than 200 files/);
});

test('deleting a photo or a trip removes its files, thumbnails and signatures', async () => {
  const [first] = [await attach(), await attach()];
  for (const file of attachmentsIn(store)) await store.dispatch(thumbnailUri(file.localPath));
  await signTrip(store, trip.id);
  await store.dispatch(deleteAttachment(trip.id, first));
  expect(services.handles.keptPaths()).toHaveLength(3);
  await store.dispatch(deleteTrip(trip.id));
  expect(services.handles.keptPaths()).toEqual([]);
});

test('a photo for a trip that is deleted meanwhile leaves nothing behind', async () => {
  const refused = expect(attach()).rejects.toThrow(/has been deleted/);
  await store.dispatch(deleteTrip(trip.id));
  await refused;
  expect(services.handles.keptPaths()).toEqual([]);
});

test('a file is shared under a name that says what it is, or is said to be missing', async () => {
  await attach(PDF);
  const [{ localPath: path, mime }] = attachmentsIn(store);
  const share = () => store.dispatch(shareTripFile(trip, { path, mime, what: 'Waybill' }));
  await share();
  expect(services.handles.shared[0].name).toMatch(
    /^Haulnote_AB12CD_2027-03-29_\w{6}_Waybill\.pdf$/,
  );

  await services.files.remove(path);
  await expect(share()).rejects.toThrow(/missing/);
  expect(await store.dispatch(thumbnailUri(path))).toBeNull();
});

test('the currency used last comes first', async () => {
  const id = await attach({}, 'receipt');
  for (const currency of ['EUR', 'PLN', 'TRY', 'PLN']) {
    await store.dispatch(saveReceipt(trip.id, id, { amount: '12.50', currency }));
  }
  expect(store.getState().device.recentCurrencies).toEqual(['PLN', 'TRY', 'EUR']);
});

test('a denied camera is told apart from other failures', async () => {
  services.handles.queuePick('camera', 'denied');
  await expect(store.dispatch(pickFiles(target, 'camera'))).rejects.toMatchObject({
    code: 'denied',
  });
});

describe('after Android ended the app behind a picker', () => {
  async function relaunchFrom(picker, action) {
    await new Promise((opened) => {
      jest.spyOn(services.pickers, picker).mockImplementation(() => new Promise(opened));
      store.dispatch(action);
    });
    services.handles.queuePick('pendingPhotos', [{ content: 'the photo' }]);
    const next = await launchStore(services);
    const found = await next.dispatch(findInterruptedPhotos());
    for (const pick of found.picks) await next.dispatch(attachFile(found.target, pick));
    return attachmentsIn(next);
  }

  beforeEach(() => store.dispatch(pickFiles({ ...target, kind: 'departure' }, 'camera')));

  test.each([
    ['camera', 'camera'],
    ['library', 'file'],
  ])('a photo from the %s reaches the group that it was meant for', async (via, source) => {
    const attachments = await relaunchFrom(via, pickFiles(target, via));
    expect(attachments).toMatchObject([{ kind: 'arrival', source }]);
    expect(await textAt(services, attachments[0].localPath)).toBe('the photo');
  });

  test('a logo does not land on the trip that was photographed last', async () => {
    expect(await relaunchFrom('library', chooseLogo())).toEqual([]);
  });
});
