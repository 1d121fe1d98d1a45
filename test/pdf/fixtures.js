import { randomUUID } from 'node:crypto';
import { pathsOf } from '../../src/rules/attachments';
import { emptyHandover, subjectsOf, withChecks, withEnd } from '../../src/rules/handover';
import { factsToSign } from '../../src/rules/signedFacts';
import { commit } from '../../src/store/commit';
import { createStore } from '../../src/store/createStore';
import { launch } from '../../src/store/launchActions';
import { toPages } from '../../src/store/pages';
import { reportOf } from '../../src/store/queries/report';
import { entitlementChanged } from '../../src/store/slices/entitlement';
import { settingsChanged } from '../../src/store/slices/settings';
import { tripSaved } from '../../src/store/slices/trips';
import { createMemoryServices } from '../support/memoryServices';

export const AT = { loading: '2027-03-29T08:00:00+03:00', delivery: '2027-03-30T16:30:00+02:00' };

export const chassis = (number) => `WVWZZZ1KZAW${String(number).padStart(6, '0')}`;

export const aTrip = (fields) => ({
  id: randomUUID(),
  plateId: '00000000-0000-4000-8000-000000000001',
  plateText: 'AB12CD',
  category: 'GENERAL',
  categoryData: { description: 'Steel coils', weightKg: 24000 },
  vehiclesCount: 1,
  loadingPoint: 'Şişli',
  deliveryPoint: 'Łódź',
  startAt: AT.loading,
  endAt: AT.delivery,
  startKm: 120500,
  endKm: 120830,
  plannedKm: 300,
  status: 'completed',
  client: null,
  waybillNo: null,
  notes: null,
  createdAt: AT.loading,
  updatedAt: '2027-03-30T14:30:00.000Z',
  attachments: [],
  handover: emptyHandover(),
  ...fields,
});

export const ACTIVE = { status: 'active', endKm: null, endAt: null };

export const cars = (count) => ({
  category: 'AUTO',
  vehiclesCount: count,
  categoryData: {
    chassisNumbers: Array.from({ length: count }, (_, index) => chassis(index + 1)),
    makeModel: 'VW Golf',
  },
});

export function aFile(kind, fields) {
  const id = randomUUID();
  return {
    id,
    kind,
    localPath: `files/${id}.jpg`,
    mime: 'image/jpeg',
    name: null,
    source: 'camera',
    amount: null,
    currency: null,
    createdAt: kind === 'arrival' ? AT.delivery : AT.loading,
    ...fields,
  };
}

export const aReceipt = (amount, currency) => aFile('receipt', { amount, currency });

export const aDocument = (kind, name) =>
  aFile(kind, { name, mime: 'application/pdf', source: 'file' });

export const aMark = (kind, part = null, { note = null, photos = [] } = {}) => ({
  id: randomUUID(),
  kind,
  part,
  note,
  photoIds: photos.map(({ id }) => id),
});

/** Inspects everything at `end`. `marks` is by subject, and null leaves a subject uninspected. */
export function inspected(trip, end, marks = {}) {
  const checkOf = (found = []) => found && { at: AT[end], marks: found };
  const checks = subjectsOf(trip).map((subject) => [subject, checkOf(marks[subject])]);
  return withChecks(trip, end, Object.fromEntries(checks));
}

export function signed(trip, end, signerName, reservations = null) {
  const id = randomUUID();
  const signature = {
    id,
    tripId: trip.id,
    signerName,
    reservations,
    imagePath: `files/${id}.png`,
    signedAt: AT[end],
    facts: factsToSign(trip, end),
  };
  return withEnd(trip, end, { signature });
}

/** Monday 29 March to Sunday 4 April 2027, across the end of a month and two time zones. */
export const workedWeek = () =>
  [
    ['2027-03-29T11:00:00+03:00', 412300, 412342, 40, 9],
    ['2027-03-29T16:00:00+03:00', 412384, 412425, null, 9],
    ['2027-03-31T23:30:00+02:00', 412540, 413610, 1050, 9],
    ['2027-04-04T18:00:00+03:00', 413750, 414650, 920, 8],
  ].map(([endAt, startKm, endKm, plannedKm, count]) =>
    aTrip({ endAt, startKm, endKm, plannedKm, ...cars(count) }),
  );

export const aReport = (trips, choices) =>
  reportOf(toPages(trips), { period: 'weekly', anchor: '2027-03-29', ...choices });

/** A launched store that holds the trips. `contentOf(path)` fills each file, or null loses it. */
export async function aPhone(options = {}) {
  const { trips = [], settings = {}, tier = 'pro', contentOf = String, overrides } = options;
  const services = await createMemoryServices(overrides);
  const { dispatch } = createStore(services);
  await dispatch(launch());
  const entitlement = entitlementChanged({ tier, expiresAt: null, trialUsed: true });
  await dispatch(
    commit([entitlement, settingsChanged(settings), ...trips.map((trip) => tripSaved(trip))]),
  );
  for (const path of [settings.logoPath, ...trips.flatMap(pathsOf)].filter(Boolean)) {
    const content = contentOf(path);
    if (content === null) continue;
    const uri = services.handles.put(content);
    await services.files.keep(uri, path);
    await services.files.discard(uri);
  }
  return { dispatch, handles: services.handles };
}

/** What a reader sees on each page that the document cuts, with single spaces. */
export const pagesOf = (html) =>
  html
    .split('<section class="sheet">')
    .slice(1)
    .map((page) =>
      page
        .replace(/<\/?(b|bdi|span)\b[^>]*>/g, '')
        .replace(/<[^>]+>/g, ' ')
        .replace(
          /&(lt|gt|quot|amp);/g,
          (_, name) => ({ lt: '<', gt: '>', quot: '"', amp: '&' })[name],
        )
        .replace(/\s+/g, ' ')
        .trim(),
    );

/** The content of each embedded image, which is its path unless the test chose another. */
export const imagesOf = (html) =>
  [...html.matchAll(/src="data:image\/\w+;base64,([^"]*)"/g)].map(([, base64]) =>
    Buffer.from(base64, 'base64').toString(),
  );
