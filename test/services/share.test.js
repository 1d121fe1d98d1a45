import { shareAsync } from 'expo-sharing';
import { files } from '../../src/services/files';
import { share } from '../../src/services/share';
import { disk } from './fakes/fileSystem';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-file-system', () => require('./fakes/fileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

beforeEach(disk.reset);

test('a kept file goes out as a copy with a readable name', async () => {
  const kept = disk.put('documents/files/1.png', 'signature');
  await share.send(kept, { name: 'Haulnote_AB/12.png', mime: 'image/png' });

  const [uri, options] = shareAsync.mock.lastCall;
  expect(uri).toMatch(/^file:\/\/\/app\/cache\/.+\/Haulnote_AB_12\.png$/);
  expect(options.mimeType).toBe('image/png');
  expect([uri, kept].map(disk.textOf)).toEqual(['signature', 'signature']);
});

test('a file that has its name is not copied, and outlives a discard', async () => {
  const uri = disk.put('cache/scratch/1/Haulnote.zip', 'logbook');
  await share.send(uri, { name: 'Haulnote.zip', mime: 'application/zip' });
  await files.discard(uri);

  expect(shareAsync.mock.lastCall[0]).toBe(uri);
  expect(disk.paths()).toEqual(['cache/scratch/1/Haulnote.zip']);
});
