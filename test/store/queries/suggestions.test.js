import * as fc from 'fast-check';
import { toPages } from '../../../src/store/pages';
import { recentRoutes } from '../../../src/store/queries/plateHistory';
import { suggest } from '../../../src/store/queries/suggestions';
import { anyPages, forAll } from '../../support/properties';
import { makeTrip, PLATE } from '../../support/trips';

const logbook = toPages([
  makeTrip({ loadingPoint: 'Łódź', deliveryPoint: 'İzmir', client: 'ACME' }),
  makeTrip({ loadingPoint: 'İzmit', client: 'Acme' }),
  makeTrip({ category: 'CONTAINER', categoryData: { containerId: 'HLXU2008419', port: 'Gdańsk' } }),
]);

test.each([
  ['deliveryPoint', 'lodz', ['Łódź']],
  ['loadingPoint', 'IZM', ['İzmit', 'İzmir']],
  ['loadingPoint', 'İzmir', []],
  ['loadingPoint', ' ', []],
  ['client', 'ac', ['Acme']],
  ['port', 'gdan', ['Gdańsk']],
])('in %s, %j suggests %j', (field, typed, expected) => {
  expect(suggest(logbook, field, typed)).toEqual(expected);
});

test('suggestions are what reading every trip from the newest gives', () => {
  forAll([anyPages, fc.constantFrom('r', 'e', 'bur', 'brem', 'x')], (pages, typed) => {
    const expected = pages
      .flat()
      .reverse()
      .flatMap((trip) => [trip.loadingPoint, trip.deliveryPoint])
      .filter((place) => place.toLowerCase().includes(typed))
      .filter(
        (place, at, all) => all.findIndex((it) => it.toLowerCase() === place.toLowerCase()) === at,
      );
    expect(suggest(pages, 'loadingPoint', typed)).toEqual(expected.slice(0, 3));
  });
});

test("recent routes are the plate's own, newest first, each once with its latest plan", () => {
  const toKoper = { loadingPoint: 'Graz', deliveryPoint: 'Koper', plannedKm: 300, client: 'Acme' };
  const toGraz = { loadingPoint: 'Koper', deliveryPoint: 'Graz', plannedKm: null, client: null };
  const trips = [
    { ...toKoper, loadingPoint: 'GRAZ', plannedKm: 280 },
    toGraz,
    toKoper,
    { plateId: 'other' },
  ].map(makeTrip);
  expect(recentRoutes([trips.slice(0, 2), [], trips.slice(2)], PLATE.id)).toEqual([
    toKoper,
    toGraz,
  ]);
});
