import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { tripRecord } from '../../src/rules/records';
import { Refusal } from '../../src/rules/refusal';
import { deleteAttachment } from '../../src/store/attachmentActions';
import { addMark } from '../../src/store/handoverActions';
import { tidyUp } from '../../src/store/launchActions';
import { closeTrip, deleteTrip, reopenTrip } from '../../src/store/tripActions';
import { DAY, moveClock, setClock } from '../support/clock';
import { breakable, FAULTS } from '../support/faults';
import { forAllAsync } from '../support/properties';
import {
  attachPhoto,
  launchStore,
  openPhone,
  signTrip,
  startTrip,
  textAt,
  tripIn,
  tripsIn,
} from '../support/stores';

// The model is a list of { id, client, endKm, marks, photos, signature }, with each file's content.

const BLANK = { client: null, endKm: null, marks: 0, photos: [], signature: null };
const END = { endKm: 1100, endAt: '2027-03-29T18:00:00+03:00' };

/** What each step does to the app and to its trip in the model, and when the free tier refuses it. */
const STEPS = {
  start: {
    act: ({ store }, id) => startTrip(store, {}, id),
    change: () => ({}),
    needsPro: (_, model) => model.length >= 5,
  },
  edit: {
    act: ({ store }, id, client) => startTrip(store, { client }, id),
    change: (_, client) => ({ client }),
  },
  close: {
    act: ({ store }, id) => store.dispatch(closeTrip(id, END)),
    change: () => ({ endKm: END.endKm }),
  },
  reopen: {
    act: ({ store }, id) => store.dispatch(reopenTrip(id)),
    change: () => ({ endKm: null }),
  },
  mark: {
    act: ({ store }, id) =>
      store.dispatch(addMark(id, 'delivery', 'load', { id: randomUUID(), kind: 'short' })),
    change: ({ marks }) => ({ marks: marks + 1 }),
  },
  attach: {
    act: (app, id, content) => attachPhoto(app, id, 'arrival', { content }),
    change: ({ photos }, content) => ({ photos: [...photos, content] }),
    needsPro: ({ photos }) => photos.length >= 1,
  },
  detach: {
    act: ({ store }, id) =>
      store.dispatch(deleteAttachment(id, tripIn(store, id).attachments[0]?.id)),
    change: ({ photos }) => ({ photos: photos.slice(1) }),
  },
  sign: {
    act: ({ store }, id, name) => signTrip(store, id, 'delivery', name),
    change: (_, signature) => ({ signature }),
    needsPro: () => true,
  },
  delete: {
    act: ({ store }, id) => store.dispatch(deleteTrip(id)),
    change: () => ({ deleted: true }),
  },
  sweep: { act: ({ store }) => store.dispatch(tidyUp()), change: () => ({}) },
};

const modelOf = (store, phone) =>
  Promise.all(
    tripsIn(store).map(async (trip) => {
      const { id, client, endKm, attachments, handover } = tripRecord.parse(trip);
      const { checks, signature } = handover.delivery;
      return {
        id,
        client,
        endKm,
        marks: checks.load?.marks.length ?? 0,
        photos: await Promise.all(attachments.map((file) => textAt(phone, file.localPath))),
        signature: signature && (await textAt(phone, signature.imagePath)),
      };
    }),
  );

async function startApp(phone) {
  const app = breakable(phone);
  return { ...app, store: await launchStore(app.services) };
}

/** Takes one step, and resolves with the models that may hold after it. */
async function take(app, model, { name, place, fault, position }, text) {
  const step = model.length ? STEPS[name] : STEPS.start;
  const trips = step === STEPS.start ? [...model, { ...BLANK, id: randomUUID() }] : model;
  const trip = step === STEPS.start ? trips.at(-1) : trips[place % trips.length];
  const changed = trips
    .map((it) => (it === trip ? { ...it, ...step.change(it, text) } : it))
    .filter((it) => !it.deleted);
  const isBarred = app.store.getState().entitlement.tier === 'free' && step.needsPro?.(trip, model);

  const { outcome, error } = await app.run(() => step.act(app, trip.id, text), fault, position);
  if (isBarred || !fault) expect(outcome).toBe(isBarred ? 'rejected' : 'confirmed');
  if (error) expect(error).toBeInstanceOf(Refusal);
  const allowed = { confirmed: [changed], rejected: [model], stopped: [model, changed] }[outcome];
  return { allowed, isStopped: outcome === 'stopped' };
}

const anyStep = fc.record({
  name: fc.constantFrom('start', 'start', 'attach', ...Object.keys(STEPS)),
  place: fc.nat(9),
  fault: fc.constantFrom(null, null, null, ...FAULTS),
  position: fc.integer({ min: 1, max: 9 }),
  restarts: fc.constantFrom(false, false, true),
  days: fc.integer({ min: -10, max: 10 }),
});

afterEach(() => jest.restoreAllMocks());

test('any sequence of actions, failures, restarts and clock changes matches the model', async () => {
  const anySteps = fc.array(anyStep, { minLength: 30, maxLength: 50 });
  await forAllAsync([fc.boolean(), anySteps], async (pro, steps) => {
    setClock(END.endAt);
    const { services: phone } = await openPhone({ pro });
    let app = await startApp(phone);
    let model = [];
    for (const [index, step] of steps.entries()) {
      moveClock(step.days * DAY);
      const { allowed, isStopped } = await take(app, model, step, `Step ${index}`);
      if (isStopped || step.restarts) app = await startApp(phone);
      model = await modelOf(app.store, phone);
      expect(allowed).toContainEqual(model);
    }
    expect(await modelOf(await launchStore(phone), phone)).toEqual(model);
  });
});
