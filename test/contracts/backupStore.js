import { Buffer } from 'node:buffer';
import { randomBytes, randomUUID } from 'node:crypto';

const FIRST = {
  'logbook.json': 'first index',
  'trips/0001-0000000a.json': 'first trips',
  'files/kept.jpg': 'kept',
  'files/deleted.pdf': 'deleted',
};
const SECOND = {
  'logbook.json': 'second index',
  'trips/0001-0000000b.json': 'second trips',
  'files/kept.jpg': 'kept',
  'files/added.png': 'added',
};

/** `entries` is the content by name, with null for a file that is missing from the phone. */
const snapshotOf = (entries, replaces = null) => ({
  revision: randomUUID(),
  replaces,
  names: Object.keys(entries),
  read: jest.fn(async (name) => entries[name] && new Uint8Array(Buffer.from(entries[name]))),
});

/**
 * What the app expects of any BackupStore adapter. `createAccount` gives a cloud account that has
 * no backup:
 *
 *   connect()    an adapter for that account, as on another phone
 *   answer(how)  makes the cloud 'refuse' writes, 'fail' (be unreachable), or be 'normal' again
 */
export function describeBackupStoreContract(name, createAccount) {
  describe(`${name} keeps the BackupStore contract`, () => {
    let account;
    let store;

    beforeEach(async () => {
      account = await createAccount();
      store = await account.connect();
    });

    async function write(entries, replaces) {
      const snapshot = snapshotOf(entries, replaces);
      await store.write(snapshot);
      return snapshot;
    }

    /** Of the entries in `among`, the backup must have exactly `entries`. */
    async function expectBackup({ revision }, entries, among = { ...FIRST, ...SECOND }) {
      const backup = await (await account.connect()).restore();
      const found = {};
      for (const entry of Object.keys(among)) {
        const bytes = await backup.read(entry);
        if (bytes !== null) found[entry] = Buffer.from(bytes).toString();
      }
      expect([backup.revision, found]).toEqual([revision, entries]);
    }

    test('a new account has no backup', async () => {
      expect(await store.restore()).toBeNull();
    });

    test('another phone reads what was written', async () => {
      await expectBackup(await write(FIRST), FIRST);
    });

    test('a file of the largest size comes back byte for byte', async () => {
      const content = randomBytes(15 * 2 ** 20);
      await write({ ...FIRST, 'files/large.bin': content });
      expect(content.equals(await (await store.restore()).read('files/large.bin'))).toBe(true);
    });

    test('a write reads only what is new, and drops what is no longer named', async () => {
      const second = await write(SECOND, (await write(FIRST)).revision);
      expect(second.read).not.toHaveBeenCalledWith('files/kept.jpg');
      await expectBackup(second, SECOND);
    });

    test('a file that is missing from the phone stays in the backup', async () => {
      const { revision } = await write(FIRST);
      await expectBackup(await write({ ...SECOND, 'files/kept.jpg': null }, revision), SECOND);
    });

    test('a file that was missing from both is copied once it is back', async () => {
      const { revision } = await write({ ...FIRST, 'files/kept.jpg': null });
      expect(await (await store.restore()).read('files/kept.jpg')).toBeNull();
      await expectBackup(await write(FIRST, revision), FIRST);
    });

    test.each([
      ['no backup', null],
      ['another revision', randomUUID()],
    ])('a write that expects %s is a conflict', async (_, replaces) => {
      const first = await write(FIRST);
      await expect(write(SECOND, replaces)).rejects.toMatchObject({ code: 'conflict' });
      await expectBackup(first, FIRST);
    });

    test('of two overlapping writes, one wins whole', async () => {
      const contents = [FIRST, SECOND];
      const outcomes = await Promise.allSettled(contents.map((entries) => write(entries)));
      const winner = outcomes.findIndex(({ status }) => status === 'fulfilled');
      expect(outcomes[1 - winner].reason).toMatchObject({ code: 'conflict' });
      await expectBackup(outcomes[winner].value, contents[winner], contents[winner]);
    });

    test.each(['logbook.json', 'trips/0001-0000000b.json', 'files/added.png'])(
      'a write that is cut off at %s passes the error on, and leaves the previous backup',
      async (broken) => {
        const first = await write(FIRST);
        const second = snapshotOf(SECOND, first.revision);
        const error = new Error('Cut off');
        const read = (entry) => (entry === broken ? Promise.reject(error) : second.read(entry));
        await expect(store.write({ ...second, read })).rejects.toBe(error);
        // What was copied so far may stay, for the next write to go on from.
        await expectBackup(first, FIRST, FIRST);
        await expectBackup(await write(SECOND, first.revision), SECOND);
      },
    );

    test('a refused write changes nothing', async () => {
      const first = await write(FIRST);
      await account.answer('refuse');
      await expect(write(SECOND, first.revision)).rejects.toMatchObject({ code: 'refused' });
      await account.answer('normal');
      await expectBackup(first, FIRST);
    });

    test('with the cloud out of reach, nothing passes for missing', async () => {
      const first = await write(FIRST);
      const backup = await (await account.connect()).restore();
      await account.answer('fail');
      await expect(store.restore()).rejects.toThrow();
      await expect(backup.read('files/kept.jpg')).rejects.toThrow();
      await expect(write(SECOND, first.revision)).rejects.toThrow();
    });
  });
}
