import { withEnd } from '../../src/rules/handover';
import { createMerger } from '../../src/rules/merge';
import { DEFAULT_SETTINGS } from '../../src/rules/settings';
import { cars, chassisNumber, makeTrip, PLATE } from '../support/trips';

const AT = '2027-03-29T09:00:00+03:00';
const [FIRST_CAR, SECOND_CAR, THIRD_CAR] = [1, 2, 3].map(chassisNumber);
const TRIP = makeTrip(cars(3));
const EDITED = { ...TRIP, deliveryPoint: 'Koper', updatedAt: '2027-04-01T00:00:00.000Z' };

const logbook = (values) => ({ trips: [], plates: [], settings: DEFAULT_SETTINGS, ...values });
const check = (...ids) => ({ at: AT, marks: ids.map((id) => ({ id })) });
const plate = (id, text, isDefault = false) => ({ ...PLATE, id, plate: text, isDefault });

function mergeLogbooks(ourValues, theirValues) {
  const [ours, theirs] = [logbook(ourValues), logbook(theirValues)];
  const tripsById = new Map(ours.trips.map((trip) => [trip.id, trip]));
  const merger = createMerger({ ...ours, tripsById }, theirs);
  for (const trip of theirs.trips) merger.addTrip(trip);
  return merger.getResult();
}

/** The merged trip, which must be the same from either side, and settled after one merge. */
function united(one, other) {
  const [trip = one] = mergeLogbooks({ trips: [one] }, { trips: [other] }).trips;
  const [mirrored = other] = mergeLogbooks({ trips: [other] }, { trips: [one] }).trips;
  expect(mirrored).toEqual(trip);
  for (const again of [one, other]) {
    expect(mergeLogbooks({ trips: [trip] }, { trips: [structuredClone(again)] }).trips).toEqual([]);
  }
  return trip;
}

describe('trips', () => {
  test('only new and changed ones are counted', () => {
    const same = makeTrip();
    const { counts } = mergeLogbooks(
      { trips: [TRIP, same, makeTrip()] },
      { trips: [EDITED, same, makeTrip()] },
    );
    expect(counts).toEqual({ newTrips: 1, updatedTrips: 1, newPlates: 0, settings: 0 });
  });

  test('the newer copy gives the fields, and attachments are united', () => {
    const [a, b, c] = ['a', 'b', 'c'].map((id) => ({ id, amount: null }));
    const trip = united({ ...TRIP, attachments: [a, b] }, { ...EDITED, attachments: [a, c] });
    expect(trip).toEqual({ ...EDITED, attachments: [a, c, b] });
  });

  test("a receipt has the newer copy's amount, or else the only one", () => {
    const paid = (trip, ...amounts) => ({
      ...trip,
      attachments: amounts.map((amount, id) => ({ id, amount })),
    });
    const trip = united(paid(TRIP, '1.00', '2.00'), paid(EDITED, '9.00', null));
    expect(trip).toEqual(paid(EDITED, '9.00', '2.00'));
  });

  test('each end keeps the signature that is later in real time', () => {
    const [early, late] = ['2027-03-29T10:00:00+03:00', '2027-03-29T09:00:00+00:00'];
    const signed = (trip, loading, delivery) =>
      withEnd(withEnd(trip, 'loading', { signature: { signedAt: loading } }), 'delivery', {
        signature: { signedAt: delivery },
      });
    const trip = united(signed(TRIP, late, early), signed(EDITED, early, late));
    expect(trip).toEqual(signed(EDITED, late, late));
  });

  test('a reason for not signing is kept until there is a signature', () => {
    const unsigned = { reason: 'absent', at: AT };
    const signature = { signedAt: AT };
    const at = (trip, record) => withEnd(trip, 'delivery', record);
    expect(united(at(TRIP, { unsigned }), EDITED)).toEqual(at(EDITED, { unsigned }));
    const signed = at(EDITED, { signature });
    expect(united(at(TRIP, { unsigned }), signed)).toEqual(signed);
    expect(united(at(TRIP, { signature }), at(EDITED, { unsigned }))).toEqual(signed);
  });

  test('an older check is kept for a car that is still loaded and has no newer one', () => {
    const older = withEnd(TRIP, 'loading', {
      checks: { [FIRST_CAR]: check('a'), [SECOND_CAR]: check('b'), [THIRD_CAR]: check('c') },
    });
    const newer = withEnd({ ...EDITED, ...cars(2) }, 'loading', {
      checks: { [FIRST_CAR]: check() },
    });
    expect(united(older, newer).handover.loading.checks).toEqual({
      [FIRST_CAR]: check(),
      [SECOND_CAR]: check('b'),
    });
  });

  test('a mark that followed a corrected chassis number is not doubled', () => {
    const older = withEnd(TRIP, 'loading', { checks: { [FIRST_CAR]: check('a') } });
    const newer = withEnd(EDITED, 'loading', { checks: { [SECOND_CAR]: check('a') } });
    expect(united(older, newer)).toEqual(newer);
  });

  test('an older reading is kept only within its category', () => {
    const older = withEnd({ ...TRIP, category: 'FOOD' }, 'loading', { reading: 0 });
    const readingAs = (category) => united(older, { ...EDITED, category }).handover.loading.reading;
    expect([readingAs('FOOD'), readingAs('PALLET')]).toEqual([0, null]);
  });
});

describe('plates', () => {
  test('those with the same text become one, their trips follow, and our default stays', () => {
    const { plates, trips, counts } = mergeLogbooks(
      { plates: [plate('ours', 'AB12CD', true)] },
      {
        plates: [plate('twin', 'AB-12 CD'), plate('other', 'ZZ99', true)],
        trips: [makeTrip({ plateId: 'twin' }), makeTrip({ plateId: 'deleted' })],
      },
    );
    expect(plates).toEqual([plate('ours', 'AB12CD', true), plate('other', 'ZZ99')]);
    expect(trips.map((trip) => trip.plateId)).toEqual(['ours', 'deleted']);
    expect(counts.newPlates).toBe(1);
  });

  test('their default is taken where there is none', () => {
    const { plates } = mergeLogbooks(
      { plates: [plate('ours', 'AB12CD')] },
      { plates: [plate('twin', 'AB12CD', true)] },
    );
    expect(plates).toEqual([plate('ours', 'AB12CD', true)]);
  });

  test('one that was renamed here does not come back', () => {
    const plates = [plate('same', 'NEW1')];
    expect(mergeLogbooks({ plates }, { plates: [plate('same', 'OLD1')] }).plates).toBe(plates);
  });
});

test('only empty settings are filled, and the unit only where there is no trip to relabel', () => {
  const settings = { ...DEFAULT_SETTINGS, companyName: 'Ours' };
  const theirs = {
    settings: { companyName: 'Theirs', weeklyTargetKm: 2500, unit: 'mi', logoPath: null },
  };
  expect(mergeLogbooks({ settings }, theirs).settings).toEqual({
    weeklyTargetKm: 2500,
    unit: 'mi',
  });
  expect(mergeLogbooks({ settings, trips: [TRIP] }, theirs).settings).toEqual({
    weeklyTargetKm: 2500,
  });
});
