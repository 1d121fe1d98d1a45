import * as fc from 'fast-check';
import { toPages } from '../../../src/store/pages';
import { searchTrips } from '../../../src/store/queries/history';
import { anyPages, anyRange, forAll } from '../../support/properties';
import { cars, makeTrip } from '../../support/trips';

const TRIPS = {
  cars: makeTrip({
    ...cars(2),
    id: '99e82bf4-0000-4000-8000-000000000000',
    deliveryPoint: 'Łódź',
    client: 'Acme',
  }),
  container: makeTrip({
    id: 'ffffffff-0000-4000-8000-000000000000',
    category: 'CONTAINER',
    categoryData: { containerId: 'HLXU2008419', sealNo: null, port: null },
    plateText: '35 ZZ-987',
    loadingPoint: 'İzmir',
    deliveryPoint: 'Київ',
    waybillNo: 'CMR-55 71',
  }),
};
const search = (text) => searchTrips(toPages(Object.values(TRIPS)), { search: text }, 10);

test.each([
  ['lodz', 'cars'],
  ['ŁÓDŹ', 'cars'],
  ['ab 12-cd', 'cars'],
  ['wvwzzz1kzaw000002', 'cars'],
  ['000002', 'cars'],
  ['OOO002', 'cars'],
  [' acme ', 'cars'],
  ['acme lodz', 'cars'],
  ['k7m2qx', 'cars'],
  ['izmir', 'container'],
  ['IZMIR', 'container'],
  ['київ', 'container'],
  ['izmir-київ', 'container'],
  ['izmir, київ', 'container'],
  ['İzmir → Київ', 'container'],
  ['izmir->київ', 'container'],
  ['izmir,', 'container'],
  ['35zz987', 'container'],
  ['cmr5571', 'container'],
  ['hlxu 200841-9', 'container'],
])('%j finds the trip with the %s', (text, name) => {
  expect(search(text)).toEqual([TRIPS[name]]);
});

test.each(['null', 'acme izmir', '(', 'lodzacme', 'cmr-987'])('%j finds nothing', (text) => {
  expect(search(text)).toEqual([]);
});

test('searching page by page gives what filtering and sorting every trip gives', () => {
  const anyFilters = fc.record({
    search: fc.constantFrom('', 'bursa', 'BREMER'),
    category: fc.constantFrom(null, 'AUTO', 'GENERAL'),
    status: fc.constantFrom(null, 'active', 'completed'),
    range: fc.option(anyRange, { freq: 2 }),
  });
  const filed = (trip) => trip.endAt ?? trip.startAt;
  forAll([anyPages, anyFilters, fc.integer({ min: 1, max: 12 })], (pages, filters, limit) => {
    const { category, status, range } = filters;
    const expected = pages
      .flat()
      .filter((it) => RegExp(filters.search, 'i').test(`${it.loadingPoint} ${it.deliveryPoint}`))
      .filter(
        (it) => it.category === (category ?? it.category) && it.status === (status ?? it.status),
      )
      .filter((it) => !range || (filed(it) > range.from && filed(it) < `${range.to}T24`))
      .sort((a, b) => (filed(a) > filed(b)) - (filed(a) < filed(b)))
      .reverse();
    expect(searchTrips(pages, filters, limit)).toEqual(expected.slice(0, limit));
  });
});

test('a record separator in an imported field does not shift matches to another trip', () => {
  const trips = ['CMR\u001e1', 'CMR-2', null].map((waybillNo) => makeTrip({ waybillNo }));
  expect(searchTrips(toPages(trips), { search: 'cmr2' }, 10)).toEqual([trips[1]]);
});
