import { randomUUID } from 'node:crypto';
import { conditionOf } from '../../src/rules/condition';
import { tripRecord } from '../../src/rules/records';
import { changesSinceSigning } from '../../src/rules/signedFacts';
import { formOfTrip } from '../../src/rules/tripForm';
import { attachFile, deleteAttachment } from '../../src/store/attachmentActions';
import {
  addMark,
  deleteMark,
  noteMark,
  recordNoDamage,
  recordUnsigned,
  undoNoDamage,
} from '../../src/store/handoverActions';
import { closeTrip, saveTrip } from '../../src/store/tripActions';
import { DAY, moveClock } from '../support/clock';
import { submitTrip } from '../support/forms';
import { launchStore, openPhone, pickOf, signTrip, startTrip, tripIn } from '../support/stores';
import { cars, chassisNumber } from '../support/trips';

const [A, B, C, D] = [1, 2, 3, 4].map(chassisNumber);
const DENT = { id: randomUUID(), part: 'roof', kind: 'dent' };

let store;
let services;
let id;
const trip = () => tripIn(store, id);
const verdicts = () => conditionOf(trip()).map((car) => car.loading.verdict);
const dent = () => conditionOf(trip())[0].loading.marks[0];

/** The action that saves the trip's form with these rows of [number, the number it was]. */
function withRows(...pairs) {
  const form = formOfTrip(trip());
  form.cargo.chassisNumbers.rows = pairs.map(([number, was]) => ({ number, was }));
  return saveTrip(id, submitTrip(form).values);
}

beforeEach(async () => {
  ({ store, services } = await openPhone({ pro: true }));
  id = await startTrip(store, cars(3));
  await store.dispatch(addMark(id, 'loading', A, DENT));
});

afterEach(async () => {
  jest.restoreAllMocks();
  expect(tripRecord.parse(tripIn(await launchStore(services), id))).toEqual(trip());
});

test('"No damage" for all the rest leaves a marked vehicle marked, and can be undone', async () => {
  await store.dispatch(recordNoDamage(id, 'loading', [A, B, C]));
  expect(verdicts()).toEqual(['1 mark', 'No damage', 'No damage']);
  for (const car of [A, B]) await store.dispatch(undoNoDamage(id, 'loading', car));
  expect(verdicts()).toEqual(['1 mark', 'Not inspected', 'No damage']);
});

test('a second tap adds no second mark, and deleting the last does not say "No damage"', async () => {
  await store.dispatch(addMark(id, 'loading', A, DENT));
  expect(verdicts()[0]).toBe('1 mark');
  await store.dispatch(deleteMark(id, DENT.id));
  expect(verdicts()[0]).toBe('Not inspected');
});

test('a mark has a note, and names its photos for as long as they exist', async () => {
  const target = { tripId: id, kind: 'departure', markId: DENT.id };
  const photograph = () => store.dispatch(attachFile(target, pickOf(services)));
  const [first, second] = [await photograph(), await photograph()];
  await store.dispatch(noteMark(id, DENT.id, 'hail'));
  await store.dispatch(deleteAttachment(id, first));
  expect(dent()).toMatchObject({ note: 'hail', photoIds: [second] });
});

test('a corrected chassis number keeps its marks, through a double tap on Save too', async () => {
  const save = withRows([D, A], [B, B], [C, C]);
  await Promise.all([store.dispatch(save), store.dispatch(save)]);
  expect(conditionOf(trip())[0]).toMatchObject({ subject: D, loading: { marks: [DENT] } });
});

test('marks follow the vehicle when two numbers were mixed up', async () => {
  await store.dispatch(withRows([B, A], [A, B]));
  expect(Object.keys(trip().handover.loading.checks)).toEqual([B]);
});

test('a removed vehicle takes its marks along, and can get no more', async () => {
  await store.dispatch(withRows([B, B]));
  expect(trip().handover.loading.checks).toEqual({});
  await expect(store.dispatch(addMark(id, 'loading', A, DENT))).rejects.toThrow(/no longer/);
});

test('what was signed stays as signed through closing and editing', async () => {
  await signTrip(store, id);
  const { signature } = trip().handover.delivery;
  await store.dispatch(closeTrip(id, { endKm: 1100, endAt: trip().startAt }));
  expect(changesSinceSigning(trip(), 'delivery')).toEqual([]);

  await startTrip(store, { ...cars(3), deliveryPoint: 'Koper' }, id);
  expect(changesSinceSigning(trip(), 'delivery')).toEqual([
    { label: 'Delivery point', signed: 'Gemlik', now: 'Koper' },
  ]);
  await startTrip(store, { category: 'GENERAL' }, id);
  expect(trip().handover.delivery.signature).toEqual(signature);
});

test('a signature takes the place of the reason for having none', async () => {
  await store.dispatch(recordUnsigned(id, 'delivery', 'absent'));
  expect(trip().handover.delivery.unsigned.reason).toBe('absent');
  await signTrip(store, id);
  expect(trip().handover.delivery.unsigned).toBeNull();
});

test('a new signature replaces the old, and is the later one with the clock set back', async () => {
  await signTrip(store, id);
  const first = trip().handover.delivery.signature;
  moveClock(-DAY);
  await signTrip(store, id, 'delivery', 'Second Receiver');
  const second = trip().handover.delivery.signature;
  expect(Date.parse(second.signedAt)).toBeGreaterThan(Date.parse(first.signedAt));
  expect(services.handles.keptPaths()).toEqual([second.imagePath]);
});

test('recording "No damage" again after Undo keeps the signed inspection time', async () => {
  await store.dispatch(recordNoDamage(id, 'loading', [B]));
  const signedCheck = trip().handover.loading.checks[B];
  await signTrip(store, id);
  moveClock(2 * DAY);
  await store.dispatch(undoNoDamage(id, 'loading', B));
  await store.dispatch(recordNoDamage(id, 'loading', [B]));
  expect(trip().handover.loading.checks[B]).toEqual(signedCheck);
});
