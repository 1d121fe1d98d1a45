import { ENDS, subjectsOf, withEnd } from './handover';
import { timeOf } from './moments';
import { plateKey } from './plates';
import { DEFAULT_SETTINGS } from './settings';

// Whatever gains nothing from a merge comes back as the same object, which is how a merge that
// changes nothing is told apart.

function withOlderAttachments(trip, older) {
  const byId = new Map(trip.attachments.map((file) => [file.id, file]));
  // The app has no way to clear a receipt's amount, so a copy without one never had it.
  const gained = older.attachments.filter(
    ({ id, amount }) => !byId.has(id) || (byId.get(id).amount === null && amount !== null),
  );
  for (const file of gained) byId.set(file.id, file);
  return gained.length ? { ...trip, attachments: [...byId.values()] } : trip;
}

function unitedChecks(trip, checks, olderChecks) {
  // Marks follow a corrected chassis number, and must not come back under the former one.
  const hasMoved = ({ id }) =>
    Object.values(checks).some(({ marks }) => marks.some((mark) => mark.id === id));
  const gained = Object.entries(olderChecks).filter(
    ([subject, { marks }]) =>
      !checks[subject] && subjectsOf(trip).includes(subject) && !marks.some(hasMoved),
  );
  return gained.length ? { ...checks, ...Object.fromEntries(gained) } : checks;
}

function laterSigning(record, older) {
  const signedTime = ({ signature }) => (signature ? timeOf(signature.signedAt) : -Infinity);
  if (signedTime(older) > signedTime(record)) return { signature: older.signature, unsigned: null };
  return record.signature ? {} : { unsigned: record.unsigned ?? older.unsigned };
}

function withOlderEnd(trip, older, end) {
  const [record, former] = [trip.handover[end], older.handover[end]];
  const united = {
    checks: unitedChecks(trip, record.checks, former.checks),
    reading: record.reading ?? (older.category === trip.category ? former.reading : null),
    ...laterSigning(record, former),
  };
  const gains = Object.keys(united).some((key) => united[key] !== record[key]);
  return gains ? withEnd(trip, end, united) : trip;
}

/** The newer copy gives the fields, and gains the files and handover records that it lacks. */
function mergeTrip(ours, theirs) {
  const [newer, older] = theirs.updatedAt > ours.updatedAt ? [theirs, ours] : [ours, theirs];
  return Object.keys(ENDS).reduce(
    (trip, end) => withOlderEnd(trip, older, end),
    withOlderAttachments(newer, older),
  );
}

/** The united `plates`, and `idHere`, which maps each of their ids to the one it has among them. */
function mergePlates(ours, theirs) {
  const byId = new Map(ours.map((plate) => [plate.id, plate]));
  const byText = new Map(ours.map((plate) => [plateKey(plate.plate), plate]));
  const idHere = new Map();
  const added = [];
  for (const plate of theirs) {
    const twin = byId.get(plate.id) ?? byText.get(plateKey(plate.plate));
    idHere.set(plate.id, (twin ?? plate).id);
    if (twin) continue;
    byText.set(plateKey(plate.plate), plate);
    added.push(plate);
  }

  const defaultOf = (plates) => plates.find((plate) => plate.isDefault)?.id;
  const defaultId = defaultOf(ours) ?? idHere.get(defaultOf(theirs));
  if (!added.length && defaultId === defaultOf(ours)) return { plates: ours, idHere };
  const marked = (plate) => ({ ...plate, isDefault: plate.id === defaultId });
  return { plates: [...ours, ...added].map(marked), idHere };
}

/** Those of their settings that are empty here. The unit labels trips, so with any it is not. */
function settingsToFill(ours, theirs, hasTrips) {
  const isEmpty = (name) => ours[name] === DEFAULT_SETTINGS[name] && !(name === 'unit' && hasTrips);
  return Object.fromEntries(
    Object.entries(theirs).filter(([name, value]) => isEmpty(name) && value !== ours[name]),
  );
}

/**
 * Merges their { plates, settings } into our { tripsById, plates, settings }. Their trips are passed
 * to `addTrip` one at a time, so that the caller can yield in between. `getResult` returns the new
 * and updated `trips`, all the `plates`, the `settings` to fill, and the `counts` of each.
 */
export function createMerger(ours, theirs) {
  const { plates, idHere } = mergePlates(ours.plates, theirs.plates);
  const settings = settingsToFill(ours.settings, theirs.settings, ours.tripsById.size > 0);
  const trips = [];
  const counts = {
    newTrips: 0,
    updatedTrips: 0,
    newPlates: plates.length - ours.plates.length,
    settings: Object.keys(settings).length,
  };

  function addTrip(trip) {
    const theirTrip = { ...trip, plateId: idHere.get(trip.plateId) ?? trip.plateId };
    const ourTrip = ours.tripsById.get(trip.id);
    const mergedTrip = ourTrip ? mergeTrip(ourTrip, theirTrip) : theirTrip;
    if (mergedTrip === ourTrip) return;
    trips.push(mergedTrip);
    if (ourTrip) counts.updatedTrips += 1;
    else counts.newTrips += 1;
  }

  return { addTrip, getResult: () => ({ trips, plates, settings, counts }) };
}
