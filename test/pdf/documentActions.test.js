import { ProNeeded } from '../../src/rules/tiers';
import { referenceOf } from '../../src/rules/trips';
import { shareReportCsv, shareReportPdf, shareTripPdf } from '../../src/store/documentActions';
import { aFile, aPhone, aReport, aTrip } from './fixtures';

const trip = aTrip({ client: 'A/S Łódź', attachments: [aFile('departure'), aFile('arrival')] });
const report = aReport([trip], { client: { value: 'A/S ŁÓDŹ', label: 'A/S Łódź' } });
const failing = () => Promise.reject(new Error('ENOSPC'));
const REPORT_NAME = 'Haulnote_weekly-report_A-S-Łódź_2027-03-29';

describe.each([
  [
    'a trip PDF',
    shareTripPdf({ tripId: trip.id }),
    `Haulnote_AB12CD_2027-03-30_${referenceOf(trip)}.pdf`,
    'application/pdf',
  ],
  ['a report PDF', shareReportPdf({ report }), `${REPORT_NAME}.pdf`, 'application/pdf'],
  ['a CSV file', shareReportCsv({ report }), `${REPORT_NAME}.csv`, 'text/csv'],
])('%s', (_what, action, name, mime) => {
  test('is shared under a name that can be found again, and leaves no other file', async () => {
    const { dispatch, handles } = await aPhone({
      trips: [trip],
      settings: { logoPath: 'files/logo.png' },
    });
    await dispatch(action);
    expect(handles.shared).toMatchObject([{ name, mime }]);
    expect(handles.temporaryUris()).toEqual([handles.shared[0].uri]);
  });

  test('needs Pro', async () => {
    const { dispatch, handles } = await aPhone({ trips: [trip], tier: 'free' });
    await expect(dispatch(action)).rejects.toBeInstanceOf(ProNeeded);
    expect([...handles.encoded, ...handles.printed, ...handles.shared]).toEqual([]);
  });

  test.each([
    [
      'make',
      {
        print: { toPdf: failing },
        files: { openScratch: async () => ({ write: failing, close: async () => 'part' }) },
      },
    ],
    ['share', { share: { send: failing } }],
  ])('can be retried after a failure to %s it', async (verb, overrides) => {
    const { dispatch, handles } = await aPhone({ trips: [trip], overrides });
    await expect(dispatch(action)).rejects.toMatchObject({
      name: 'Refusal',
      canRetry: true,
      message: expect.stringMatching(`^Couldn't ${verb} the (PDF|CSV file)\\.`),
    });
    expect(handles.shared).toEqual([]);
  });
});

test('a deleted trip is refused', async () => {
  const { dispatch } = await aPhone();
  await expect(dispatch(shareTripPdf({ tripId: trip.id }))).rejects.toThrow('has been deleted');
});

test('progress counts each photo, and then the printing', async () => {
  const { dispatch } = await aPhone({ trips: [trip] });
  const onProgress = jest.fn();
  await dispatch(shareTripPdf({ tripId: trip.id, onProgress }));
  expect(onProgress.mock.calls).toEqual([0, 1, 2, 3].map((done) => [done, 3]));
});

test('a long report lets the screen draw between batches of rows', async () => {
  const { dispatch } = await aPhone();
  const long = aReport(Array.from({ length: 250 }, () => aTrip()));
  const events = [];
  setTimeout(() => events.push('drawn'), 0);
  await dispatch(shareReportPdf({ report: long, onProgress: (done) => events.push(done) }));
  expect(events).toEqual([0, 100, 'drawn', 200, 250, 251]);
});

describe('the photos of a trip PDF', () => {
  /** An encoder whose photos take `density` bytes for each square of their long edge. */
  async function embedded(kinds, density) {
    const edges = new Map();
    const encode = jest.fn(async (uri, { longEdge }) => {
      edges.set(uri, longEdge);
      const base64 = Buffer.alloc(Math.round(density * longEdge ** 2)).toString('base64');
      return { uri: 'encoded', width: longEdge, height: longEdge * 0.75, base64 };
    });
    const pictured = aTrip({ attachments: kinds.map((kind) => aFile(kind)) });
    const { dispatch } = await aPhone({ trips: [pictured], overrides: { photos: { encode } } });
    await dispatch(shareTripPdf({ tripId: pictured.id }));
    const kept = [...edges.values()];
    const bytes = kept.reduce((sum, edge) => sum + density * edge ** 2, 0);
    return { edges: kept, bytes, tries: encode.mock.calls.length };
  }
  const atBothEnds = (count) =>
    Array.from({ length: count }, (_, n) => (n % 2 ? 'arrival' : 'departure'));

  test('are encoded once each at over 1000 px, when there are 60 everyday ones', async () => {
    const { edges, bytes, tries } = await embedded(atBothEnds(60), 0.08);
    expect(tries).toBe(60);
    expect(Math.min(...edges)).toBeGreaterThan(1000);
    expect(bytes).toBeLessThan(6e6);
  });

  test('shrink to the same budget when they are noisy, and a waybill stays the largest', async () => {
    const { edges, bytes } = await embedded([...atBothEnds(59), 'waybill'], 0.4);
    expect(bytes).toBeLessThan(6e6);
    expect(edges.at(-1)).toBeGreaterThan(Math.max(900, ...edges.slice(0, -1)));
  });

  test('can still be mailed when there are 400', async () => {
    const { edges, bytes } = await embedded(atBothEnds(400), 0.15);
    expect(edges).toHaveLength(400);
    expect(bytes).toBeLessThan(12e6);
  });
});
