import { files } from '../../src/services/files';
import { disk } from './fakes/fileSystem';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-file-system', () => require('./fakes/fileSystem'));

beforeEach(disk.reset);

async function writeScratch(name, ...texts) {
  const scratch = await files.openScratch(name);
  for (const text of texts) await scratch.write(Buffer.from(text));
  return scratch.close();
}

describe('kept files', () => {
  test('a file can be kept, found, listed, measured and removed', async () => {
    await files.keep(disk.put('cache/picked.jpg', 'photo'), 'files/a.jpg');
    const uri = await files.uriOf('files/a.jpg');
    expect(disk.textOf(uri)).toBe('photo');
    expect(await files.sizeOf(uri)).toBe(5);
    expect(await files.list('files')).toEqual(['files/a.jpg']);

    await files.remove('files/a.jpg');
    expect(disk.paths()).toEqual(['cache/picked.jpg']);
  });

  test('what is missing is no error, except to measure or to read', async () => {
    expect(await files.uriOf('files/gone.jpg')).toBeNull();
    expect(await files.list('files')).toEqual([]);
    await files.remove('files/gone.jpg');
    await expect(files.sizeOf('file:///app/cache/gone.jpg')).rejects.toThrow('does not exist');
    await expect(files.openReader('file:///app/cache/gone.jpg')).rejects.toThrow('does not exist');
  });

  test('a half-copied file is not visible under its path', async () => {
    let seenHalfway;
    disk.duringCopy = async () => (seenHalfway = await files.uriOf('files/a.jpg'));
    await files.keep(disk.put('cache/picked.jpg', 'photo'), 'files/a.jpg');
    expect(seenHalfway).toBeNull();
  });

  test('a copy that fails leaves nothing behind', async () => {
    disk.duringCopy = () => Promise.reject(new Error('No space left'));
    const picked = disk.put('cache/picked.jpg', 'photo');
    await expect(files.keep(picked, 'files/a.jpg')).rejects.toThrow('No space left');
    expect(disk.paths()).toEqual(['cache/picked.jpg']);
  });

  test('a kept file is never overwritten', async () => {
    const kept = disk.put('documents/files/a.jpg', 'first');
    await expect(files.keep(disk.put('cache/b.jpg', 'second'), 'files/a.jpg')).rejects.toThrow();
    expect(disk.textOf(kept)).toBe('first');
    expect(await files.list('files')).toEqual(['files/a.jpg']);
  });

  test('a path cannot climb out of its folder', async () => {
    disk.put('documents/SQLite/haulnote.db', 'records');
    await expect(files.remove('files/../SQLite/haulnote.db')).rejects.toThrow('leaves');
  });
});

describe('temporary files', () => {
  test('a reader reads any part, and stops at the end', async () => {
    const reader = await files.openReader(disk.put('cache/a.zip', '0123456789'));
    const textAt = async (...range) => Buffer.from(await reader.read(...range)).toString();
    expect(reader.size).toBe(10);
    expect([await textAt(7, 50), await textAt(2, 3), await textAt(10, 1)]).toEqual([
      '789',
      '234',
      '',
    ]);
    await reader.close();
    expect(disk.openHandles).toBe(0);
  });

  test('two scratch files can have the same name', async () => {
    const uris = [await writeScratch('a.csv', 'fir', 'st'), await writeScratch('a.csv', 'second')];
    expect(uris.map(disk.textOf)).toEqual(['first', 'second']);
    expect(uris.map((uri) => uri.split('/').pop())).toEqual(['a.csv', 'a.csv']);
    expect(disk.openHandles).toBe(0);
  });

  test('discard frees a file in the cache and nothing else', async () => {
    const picked = disk.put('cache/ImagePicker/a.jpg', 'picked');
    const kept = disk.put('documents/files/a.jpg', 'kept');
    const disguised = 'file:///app/cache/../documents/files/a.jpg';
    for (const uri of [picked, picked, kept, disguised, 'data:image/png;base64,AA']) {
      await files.discard(uri);
    }
    expect(disk.paths()).toEqual(['documents/files/a.jpg']);
  });

  test("clearScratch spares this run's files and a pending camera result", async () => {
    await files.clearScratch();
    const earlier = disk.put('cache/scratch/earlier/report.pdf', 'earlier');
    const pending = disk.put('cache/ImagePicker/pending.jpg', 'pending');
    const current = await writeScratch('export.zip', 'current');
    await files.clearScratch();
    expect([earlier, pending, current].map(disk.textOf)).toEqual([undefined, 'pending', 'current']);
  });
});
