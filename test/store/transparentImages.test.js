import UPNG from 'upng-js';
import { attachPhoto, openPhone } from '../support/stores';
import { makeTrip } from '../support/trips';

const EDGE = 16;
const trip = makeTrip();

let phone;

function attachPng(alpha, { name = 'scan.png', mime = 'image/png' } = {}) {
  const rgba = new Uint8Array(4 * EDGE * EDGE).fill(alpha);
  const content = UPNG.encode([rgba.buffer], EDGE, EDGE);
  return attachPhoto(phone, trip.id, 'waybill', { name, mime, content });
}

beforeEach(async () => {
  phone = await openPhone({ pro: true, trips: [trip] });
});

test('an opaque PNG is decoded in JavaScript only as a preview', async () => {
  await attachPng(255);
  expect(phone.services.handles.encoded).toMatchObject([
    { format: 'png', longEdge: 256 },
    { format: 'jpeg', uri: expect.stringMatching(/scan\.png$/) },
  ]);
});

test('a transparent PNG becomes a JPEG through its flattened copy', async () => {
  await attachPng(0);
  expect(phone.services.handles.encoded.at(-1)).toMatchObject({
    format: 'jpeg',
    uri: expect.stringMatching(/\.bmp$/),
  });
});

test('a transparent PNG with a .jpg name is flattened too', async () => {
  await attachPng(0, { name: 'scan.jpg', mime: 'image/jpeg' });
  expect(phone.services.handles.encoded.at(-1).uri).toMatch(/\.bmp$/);
});

test.each([
  ['JPEG', 'ffd8ffe100104578696600'],
  ['HEIC', '000000186674797068656963'],
])('a %s photo is encoded once, without a preview', async (_format, headerHex) => {
  await attachPhoto(phone, trip.id, 'waybill', { content: Buffer.from(headerHex, 'hex') });
  expect(phone.services.handles.encoded).toMatchObject([{ format: 'jpeg' }]);
});

test('flattening leaves no temporary file', async () => {
  await attachPng(0);
  expect(phone.services.handles.temporaryUris()).toEqual([]);
});

test('a full disk during flattening is reported with the name of the file', async () => {
  jest.spyOn(phone.services.files, 'openScratch').mockRejectedValue(new Error('ENOSPC'));
  await expect(attachPng(0)).rejects.toThrow(/scan\.png couldn't be read.*storage may be full/);
});
