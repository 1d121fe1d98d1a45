import { CATEGORIES } from '../../src/rules/categories';
import { ENDS, subjectsOf } from '../../src/rules/handover';
import { factsToSign } from '../../src/rules/signedFacts';
import { READINGS } from './cargo';

const SIGNERS = [
  'Małgorzata Wójcik',
  'Jiří Dvořák',
  'Ľubomír Kováč',
  'Zsófia Németh',
  'Paweł Zieliński',
  'Tereza Černá',
];
const MARKED_PARTS = ['frontBumper', 'bonnet', 'leftFrontDoor', 'rightRearWing', 'rearBumper'];
const EXPENSES = [
  { currency: 'PLN', most: 1800 },
  { currency: 'EUR', most: 380 },
  { currency: 'CZK', most: 6500 },
];

function addFile(random, trip, kind, at, { amount = null, currency = null } = {}) {
  const id = random.uuid();
  trip.attachments.push({
    id,
    tripId: trip.id,
    kind,
    localPath: `files/${id}.jpg`,
    mime: 'image/jpeg',
    name: null,
    source: 'camera',
    amount,
    currency,
    createdAt: at,
  });
  return id;
}

function markOf(random, trip, photoId) {
  const damage = CATEGORIES[trip.category].perVehicle
    ? {
        part: random.pick(MARKED_PARTS),
        kind: random.pick(['scratch', 'dent', 'chip']),
        note: null,
      }
    : { part: null, kind: 'damaged', note: 'Scuffed on one corner' };
  return { id: random.uuid(), ...damage, photoIds: [photoId] };
}

function signatureOf(random, trip, end, at) {
  const id = random.uuid();
  const isMarked = Object.values(trip.handover[end].checks).some(({ marks }) => marks.length > 0);
  return {
    id,
    tripId: trip.id,
    signerName: random.pick(SIGNERS),
    reservations: isMarked ? 'Accepted with the damage noted.' : null,
    imagePath: `files/${id}.png`,
    signedAt: at,
    facts: factsToSign(trip, end),
  };
}

/** Adds to a trip in the making what a driver records at one end: photos, checks, a signature. */
export function recordEnd(random, trip, end, at) {
  const record = trip.handover[end];
  const atLoading = end === 'loading';

  const photoId = addFile(random, trip, ENDS[end].photos, at);
  if (random.chance(0.4)) addFile(random, trip, ENDS[end].photos, at);
  if (atLoading && trip.waybillNo) addFile(random, trip, 'waybill', at);

  if (random.chance(0.85)) {
    for (const subject of subjectsOf(trip)) {
      const isMarked = random.chance(atLoading ? 0.08 : 0.03);
      record.checks[subject] = { at, marks: isMarked ? [markOf(random, trip, photoId)] : [] };
    }
    record.reading = READINGS[trip.category]?.(random, trip.categoryData) ?? null;
  }

  if (random.chance(atLoading ? 0.25 : 0.9)) record.signature = signatureOf(random, trip, end, at);
  else if (!atLoading) record.unsigned = { reason: 'absent', at };
}

export function recordExpense(random, trip, at) {
  const { currency, most } = random.pick(EXPENSES);
  const amount = `${random.between(8, most)}.${random.digits(2)}`;
  addFile(random, trip, 'receipt', at, { amount, currency });
}
