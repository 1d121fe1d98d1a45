import { createBackupStandIn } from '../../dev/standIns/backupStore';
import { Refusal } from '../../src/rules/refusal';
import { backUpNow, restoreBackup } from '../../src/store/transfer/backupActions';
import { selectBackupStatus, selectLastExportAt } from '../../src/store/transfer/status';
import { deleteTrip } from '../../src/store/tripActions';
import { breakAtEachCall } from '../support/faults';
import { attachPhoto, signTrip } from '../support/stores';
import { makeTrip, PLATE } from '../support/trips';
import { createCloud, exportOf, importInto, logbookIn, logbookOf, newPhone } from './phones';

// An app that is stopped in a call to the backup never clears that call's timeout.
jest.useFakeTimers();

const [SHARED, OURS, THEIRS] = [makeTrip(), makeTrip(), makeTrip()];

/** The `files` that a store was given, with the breakage in it. */
const filesOf = (store) => store.dispatch((_dispatch, _getState, { files }) => files);

async function phoneWith(trip, cloud) {
  const phone = await newPhone({ cloud, pro: true, plates: [PLATE], trips: [SHARED, trip] });
  await attachPhoto(phone, trip.id, 'departure', { content: trip.id });
  await signTrip(phone.store, SHARED.id, 'delivery', trip.id);
  return phone;
}

function expectReported({ outcome, error, relaunched }) {
  expect(relaunched.getState().session).toMatchObject({ status: 'ready', damaged: 0 });
  if (outcome === 'rejected') expect(error).toBeInstanceOf(Refusal);
}

test('a backup leaves the previous one or the new one, wherever it breaks', async () => {
  // The backup lies among the phone's own files, so that the stand-in's calls are broken too.
  async function arrange() {
    const link = {};
    const backupStore = {
      write: (snapshot) => createBackupStandIn(link.files).write(snapshot),
      restore: () => createBackupStandIn(link.files).restore(),
    };
    const cloud = { connect: () => backupStore };
    const phone = await phoneWith(OURS, cloud);
    link.files = phone.services.files;
    await phone.store.dispatch(backUpNow());
    const previous = logbookOf(phone);
    await phone.store.dispatch(deleteTrip(OURS.id));
    await attachPhoto(phone, SHARED.id);
    return { services: phone.services, link, cloud, previous, present: logbookOf(phone) };
  }

  function act(store, { link }) {
    link.files = filesOf(store);
    return store.dispatch(backUpNow());
  }

  async function check(trial) {
    const { outcome, relaunched, services, link, cloud, previous, present } = trial;
    link.files = services.files;
    expectReported(trial);
    expect(logbookOf({ store: relaunched, services })).toEqual(present);
    const status = selectBackupStatus(relaunched.getState());
    if (outcome !== 'stopped')
      expect(status).toBe(outcome === 'confirmed' ? 'upToDate' : 'waiting');
    const allowed = status === 'upToDate' ? [present] : [previous, present];
    expect(allowed).toContainEqual(await logbookIn(cloud));

    await relaunched.dispatch(backUpNow());
    expect(await logbookIn(cloud)).toEqual(present);
    expect(await services.files.list('backup/files')).toHaveLength(2);
  }

  const { calls } = await breakAtEachCall({ arrange, act, check });
  expect(calls).toEqual(expect.arrayContaining(['backupStore.write', 'files.keep', 'COMMIT']));
});

describe('a merge is all or nothing, wherever it breaks', () => {
  const cloud = createCloud();
  let theirs;
  let zip;

  beforeAll(async () => {
    // Their signature is the later one.
    jest.setSystemTime(Date.UTC(2027, 3, 2));
    const phone = await phoneWith(THEIRS, cloud);
    jest.setSystemTime(Date.UTC(2027, 3, 1));
    await phone.store.dispatch(backUpNow());
    [theirs, zip] = [logbookOf(phone), await exportOf(phone)];
  });

  async function arrange() {
    const link = {};
    const connect = () => ({ restore: () => createBackupStandIn(link.files).restore() });
    const phone = await phoneWith(OURS, { connect });
    const { files, handles } = phone.services;
    for (const path of cloud.disk.keptPaths()) {
      await files.keep(handles.put(cloud.disk.bytesOf(await cloud.files.uriOf(path))), path);
    }
    const before = logbookOf(phone);
    const [, ours] = before.trips;
    const [{ localPath }] = ours.attachments;
    const after = {
      ...before,
      trips: [theirs.trips[0], ours, theirs.trips[1]],
      files: { ...theirs.files, [localPath]: before.files[localPath] },
    };
    return { services: phone.services, link, before, after };
  }

  test.each([
    ['restore', (store) => store.dispatch(restoreBackup())],
    ['import', (store, services) => importInto({ store, services }, zip)],
  ])('%s', async (_, merge) => {
    function act(store, { services, link }) {
      link.files = filesOf(store);
      return merge(store, services);
    }

    async function check(trial) {
      const { outcome, store, relaunched, services, before, after } = trial;
      expectReported(trial);
      const found = logbookOf({ store: relaunched, services });
      const allowed = { confirmed: [after], rejected: [before], stopped: [before, after] }[outcome];
      expect(allowed).toContainEqual(found);
      if (found.trips.length === before.trips.length) {
        expect(relaunched.getState().backup.revisions).toEqual([]);
      }
      if (outcome === 'rejected') {
        expect((await services.files.list('files')).sort()).toEqual(
          Object.keys(before.files).sort(),
        );
      }

      const next = outcome === 'stopped' ? relaunched : store;
      await act(next, trial);
      expect(logbookOf({ store: next, services })).toEqual(after);
    }

    const { calls } = await breakAtEachCall({ arrange, act, check });
    expect(calls.filter((call) => call === 'COMMIT')).toHaveLength(1);
  });
});

test('an export is shared whole or not at all, wherever it breaks', async () => {
  async function arrange() {
    const phone = await phoneWith(OURS);
    return { services: phone.services, before: logbookOf(phone) };
  }

  async function check(trial) {
    const { outcome, relaunched, services, before } = trial;
    expectReported(trial);
    expect(logbookOf({ store: relaunched, services })).toEqual(before);
    const [shared] = services.handles.shared;
    if (!shared) {
      expect(outcome).not.toBe('confirmed');
      expect(selectLastExportAt(relaunched.getState())).toBeNull();
      return;
    }
    const other = await newPhone();
    await importInto(other, shared.bytes);
    expect(logbookOf(other)).toEqual(before);
  }

  const act = (store, { services }) => exportOf({ store, services });
  const { calls } = await breakAtEachCall({ arrange, act, check });
  expect(calls).toContain('files.openScratch.write');
});
