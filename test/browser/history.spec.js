import { createCompletedTrip, startTrip, suspendApp } from './support/steps';
import { expect, test } from './support/test';

const SEARCH_CASES = [
  { query: 'izmir', expectedTrip: /İzmir/ },
  { query: 'cmr 4471', expectedTrip: /Łódź/ },
];

const FILTER_CASES = [
  { filter: 'Category', option: 'Food & cold chain', expectedTrip: /İzmir/ },
  { filter: 'Date', option: 'Last month', expectedTrip: /Łódź/ },
  { filter: 'Status', option: 'Active', expectedTrip: /İzmir/ },
];

const getTripCards = (app) => app.button(/AB12CD/);

test.use({ timezoneId: 'UTC' });

test.beforeEach(async ({ app }) => {
  await app.open({ systemTime: '2027-03-15T12:00:00Z' });
  await createCompletedTrip(
    app,
    { plate: 'AB12CD', 'Start time': '2027-02-10T08:00', 'Waybill number': 'CMR-4471' },
    { 'End km': '120830', 'End time': '2027-02-10T18:00' },
  );
  await startTrip(app, {
    pills: ['Food & cold chain'],
    'Delivery point': 'İzmir',
    'Start time': '2027-03-15T09:30',
  });
  await app.tap('Back');
  await app.tab('History');
});

test('trips are grouped by month, newest first', async ({ app }) => {
  await expect(app.heading(/2027/)).toHaveText(['March 2027', 'February 2027']);
});

for (const { query, expectedTrip } of SEARCH_CASES) {
  test(`searching for "${query}" finds one trip`, async ({ app }) => {
    await app.fill({ 'Search trips': query });
    await expect(getTripCards(app)).toHaveText([expectedTrip]);
  });
}

for (const { filter, option, expectedTrip } of FILTER_CASES) {
  test(`the ${filter} filter narrows the list`, async ({ app }) => {
    await app.tap(filter);
    await app.choose(option);
    await expect(getTripCards(app)).toHaveText([expectedTrip]);
  });
}

test('a swipe deletes a trip after confirmation', async ({ app }) => {
  const swipePoints = [0.9, 0.8, 0.6, 0.4, 0.2].map((x) => [x, 0.5]);
  await app.drag(app.button(/Łódź/), swipePoints);
  await expect(app.sheet('Delete this trip?')).toContainText('Hamburg → Łódź');
  await app.submit('Delete');
  await expect(app.heading('History')).toBeVisible();
  await expect(getTripCards(app)).toHaveText([/İzmir/]);
});

test('a failed deletion shows an error and keeps the trip open', async ({ app }) => {
  await app.tap(/Łódź/);
  await app.setFaults({ records: 'fail' });
  await app.tap('Delete');
  await app.submit('Delete');
  await expect(app.text(/^Couldn't save/)).toBeVisible();
  await expect(app.text('CMR-4471')).toBeVisible();
});

test('the elapsed time of an active trip follows the clock', async ({ app }) => {
  await app.tab('Active');
  await expect(getTripCards(app)).toContainText(/2 h 3\d min/);
  await suspendApp(app, 3600);
  await expect(getTripCards(app)).toContainText(/3 h 3\d min/);
});
