import { handoverAfterEdit, withChecks, withEnd } from '../../src/rules/handover';
import { changesSinceSigning, factsToSign, isConditionSigned } from '../../src/rules/signedFacts';
import { cars, chassisNumber, inspected, makeTrip, tripValues } from '../support/trips';

const [A, B, C] = [1, 2, 3].map(chassisNumber);
const DENT = { kind: 'dent', part: 'roof' };
const file = (kind) => ({ id: kind, kind, createdAt: '2027-03-29T08:05:00+03:00' });

const signed = (trip, end) => withEnd(trip, end, { signature: { facts: factsToSign(trip, end) } });

const loaded = makeTrip({ ...cars(2), attachments: ['departure', 'arrival', 'receipt'].map(file) });
const checked = inspected(inspected(loaded, 'loading', A, DENT), 'loading', B);
const trip = signed(signed(checked, 'loading'), 'delivery');
const without = (kind) => ({ attachments: trip.attachments.filter((it) => it.kind !== kind) });

describe.each(['loading', 'delivery'])('after signing at %s', (end) => {
  test.each([
    ['closing the trip', { status: 'completed', endKm: 1100, endAt: trip.startAt }],
    ['editing what the signer was not shown', { notes: 'Gate 4', plannedKm: 90, startKm: 7 }],
    ['adding a photo', { attachments: [...trip.attachments, { ...file('departure'), id: 'new' }] }],
    ['deleting a receipt', without('receipt')],
    ['reordering the vehicles', { categoryData: { chassisNumbers: [B, A], makeModel: null } }],
  ])('%s is no change', (_, edit) => {
    expect(changesSinceSigning({ ...trip, ...edit }, end)).toEqual([]);
  });

  test.each([
    ['the route', { deliveryPoint: 'Koper' }, 'Delivery point', 'Gemlik', 'Koper'],
    ['the count', { vehiclesCount: 3 }, 'Vehicles', '2', '3'],
    ['an added vehicle', cars(3), 'Chassis number', '—', C],
    ['a removed vehicle', cars(1), 'Chassis number', B, '—'],
    ['the category', tripValues(), 'Category', 'Automotive', 'General cargo'],
    [
      'an added mark',
      inspected(trip, 'loading', B, DENT),
      `Condition at loading, ${B}`,
      'Inspected, no marks',
      'Dent, roof',
    ],
    [
      "a mark's note",
      inspected(trip, 'loading', A, { ...DENT, note: 'hail' }),
      `Condition at loading, ${A}`,
      'Dent, roof',
      'Dent, roof: hail',
    ],
    [
      'a removed mark',
      withChecks(trip, 'loading', { [A]: null }),
      `Condition at loading, ${A}`,
      'Dent, roof',
      'Not inspected',
    ],
    [
      'a deleted photo',
      without('departure'),
      'Departure photo',
      'Added 29 Mar 2027, 08:05 UTC+03:00',
      'Deleted',
    ],
  ])('%s shows the signed value beside the present one', (_, edit, label, was, now) => {
    expect(changesSinceSigning({ ...trip, ...edit }, end)).toContainEqual({
      label,
      signed: was,
      now,
    });
  });
});

test.each([
  ['damage at delivery', inspected(trip, 'delivery', B, DENT)],
  ['a deleted arrival photo', { ...trip, ...without('arrival') }],
])('%s changes what the recipient signed, and not what the sender did', (_, changed) => {
  expect(changesSinceSigning(changed, 'loading')).toEqual([]);
  expect(changesSinceSigning(changed, 'delivery')).toHaveLength(1);
});

test('a measurement that is taken after signing is a change', () => {
  const pallets = makeTrip({
    category: 'PALLET',
    categoryData: { palletCount: 33, weightKg: null },
  });
  const counted = withEnd(signed(pallets, 'delivery'), 'delivery', { reading: 32 });
  expect(changesSinceSigning(counted, 'delivery')).toEqual([
    { label: 'Pallets counted at delivery', signed: 'Not recorded', now: '32' },
  ]);
});

test('a trip that nobody signed has no changes', () => {
  expect(changesSinceSigning(checked, 'delivery')).toEqual([]);
});

/** `previousNumbers` maps each chassis number of the edited trip to its number in `trip`. */
function editChassisNumbers(previousNumbers) {
  const categoryData = { ...trip.categoryData, chassisNumbers: Object.keys(previousNumbers) };
  const editedTrip = { ...trip, categoryData };
  return { ...editedTrip, handover: handoverAfterEdit(trip, editedTrip, previousNumbers) };
}

test('correcting the number of a marked vehicle does not report its marks as changed', () => {
  expect(changesSinceSigning(editChassisNumbers({ [C]: A, [B]: B }), 'delivery')).toEqual([
    { label: 'Chassis number', signed: A, now: C },
  ]);
});

test('swapping two signed numbers reports the mark as moved', () => {
  expect(changesSinceSigning(editChassisNumbers({ [B]: A, [A]: B }), 'delivery')).toEqual([
    { label: `Condition at loading, ${A}`, signed: 'Dent, roof', now: 'Inspected, no marks' },
    { label: `Condition at loading, ${B}`, signed: 'Inspected, no marks', now: 'Dent, roof' },
  ]);
});

test.each([
  ['loading', 'loading', true],
  ['loading', 'delivery', false],
  ['delivery', 'loading', true],
])('a signature at %s covers the condition at %s: %s', (signedEnd, end, expected) => {
  expect(isConditionSigned(signed(checked, signedEnd), end)).toBe(expected);
});
