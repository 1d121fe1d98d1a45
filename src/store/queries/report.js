import { expensesOf, unpricedReceiptsOf } from '../../rules/money';
import { PERIODS } from '../../rules/periods';
import { compareText, nameKey } from '../../rules/text';
import { groupTrips, totalsOf } from '../../rules/totals';
import { tripsEndedIn } from './overview';
import { platesAmong } from './plateHistory';

const clientKey = (trip) => nameKey(trip.client ?? '');

/**
 * What a report holds, for the preview, the PDF and the CSV alike. `client` and `plate` narrow it,
 * and each is null or one of `narrowingsOf`'s { value, label }.
 */
export function reportOf(pages, { period, anchor, client = null, plate = null }) {
  const range = PERIODS[period].around(anchor);
  const trips = tripsEndedIn(pages, range)
    .filter((trip) => !client || clientKey(trip) === client.value)
    .filter((trip) => !plate || trip.plateId === plate.value)
    .sort((a, b) => compareText(a.endAt, b.endAt));
  const narrowedTo = [client?.label, plate?.label].filter(Boolean);
  return {
    title: [`${PERIODS[period].label} report`, narrowedTo.join(', ')].filter(Boolean).join(' for '),
    period,
    periodText: PERIODS[period].show(range),
    range,
    narrowedTo,
    trips,
    totals: totalsOf(trips),
    expenses: expensesOf(trips),
    unpricedReceipts: unpricedReceiptsOf(trips),
  };
}

const byLabel = (a, b) => compareText(nameKey(a.label), nameKey(b.label));

/** The clients and plates that have trips in the range. */
export function narrowingsOf(pages, plates, range) {
  const trips = tripsEndedIn(pages, range);
  return {
    clients: [...groupTrips(trips, clientKey)]
      .filter(([value]) => value)
      .map(([value, own]) => ({ value, label: own.at(-1).client }))
      .sort(byLabel),
    plates: platesAmong(trips, plates)
      .map(({ plateId, label }) => ({ value: plateId, label }))
      .sort(byLabel),
  };
}
