import { thumbnailUri } from '../../src/store/fileActions';
import { tidyUp } from '../../src/store/launchActions';
import { chooseLogo } from '../../src/store/settingsActions';
import { DAY, moveClock } from '../support/clock';
import { createMemoryServices } from '../support/memoryServices';
import { attachPhoto, launchStore, openPhone, signTrip, tripIn } from '../support/stores';
import { makeTrip } from '../support/trips';

const trip = makeTrip();
const STRAY = 'files/stray.jpg';

const leave = ({ files, handles }, path) => files.keep(handles.put('stray'), path);

async function pathsAfterLaunch(services) {
  await (await launchStore(services)).dispatch(tidyUp());
  return services.handles.keptPaths();
}

afterEach(() => jest.restoreAllMocks());

test('strays go, while photos, their thumbnails, signatures and the logo stay', async () => {
  const { store, services } = await openPhone({ pro: true, trips: [trip] });
  await attachPhoto({ store, services }, trip.id);
  await store.dispatch(thumbnailUri(tripIn(store, trip.id).attachments[0].localPath));
  await signTrip(store, trip.id);
  services.handles.queuePick('library', [{ name: 'logo.png' }]);
  await store.dispatch(chooseLogo());
  const named = services.handles.keptPaths();
  expect(named).toHaveLength(4);

  await leave(services, STRAY);
  await leave(services, 'thumbs/stray.jpg');
  expect(await pathsAfterLaunch(services)).toEqual(named);
});

test('files that are on the phone ahead of their database stay', async () => {
  const services = await createMemoryServices();
  await leave(services, STRAY);
  expect(await pathsAfterLaunch(services)).toEqual([STRAY]);
});

test('a file that is being copied in stays, under its temporary name too', async () => {
  const { services } = await openPhone({ trips: [trip] });
  const store = await launchStore(services);
  const { keep } = services.files;
  jest.spyOn(services.files, 'keep').mockImplementation(async (uri, path) => {
    await keep(uri, 'files/copy.part');
    await keep(uri, path);
    await store.dispatch(tidyUp());
  });
  await attachPhoto({ store, services }, trip.id);
  expect(services.handles.keptPaths()).toHaveLength(2);
});

test('a sweep that is under way stops once a file is added', async () => {
  const { services } = await openPhone({ trips: [trip] });
  await leave(services, 'files/first.jpg');
  await leave(services, STRAY);
  const store = await launchStore(services);
  jest
    .spyOn(services.files, 'remove')
    .mockImplementationOnce(() => attachPhoto({ store, services }, trip.id));
  await store.dispatch(tidyUp());
  expect(services.handles.keptPaths()).toContain(STRAY);
});

test.each([
  ['waits on the next day', DAY, [STRAY]],
  ['runs again after a week', 8 * DAY, []],
  ['runs again when the clock was set back', -365 * DAY, []],
])('sweeping %s', async (_, later, left) => {
  const { services } = await openPhone();
  await pathsAfterLaunch(services);
  await leave(services, STRAY);
  moveClock(later);
  expect(await pathsAfterLaunch(services)).toEqual(left);
});
