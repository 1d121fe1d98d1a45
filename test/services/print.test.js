import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { print } from '../../src/services/print';
import { disk } from './fakes/fileSystem';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-file-system', () => require('./fakes/fileSystem'));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const HTML = '<html><head></head><body>Trip</body></html>';

beforeEach(() => {
  disk.reset();
  printToFileAsync.mockReset();
  printToFileAsync.mockImplementation(async () => ({
    uri: disk.put('cache/Print/7F3A.pdf', 'pdf'),
  }));
});
afterEach(() => jest.useRealTimers());

test('the PDF gets the wanted name, also a second time', async () => {
  await print.toPdf(HTML, 'Haulnote_ŁÓDŹ.pdf');
  const uri = await print.toPdf(HTML, 'Haulnote_ŁÓDŹ.pdf');
  expect(disk.textOf(uri)).toBe('pdf');
  const inScratch = expect.stringMatching(/^cache\/scratch\/.+\/Haulnote_ŁÓDŹ\.pdf$/);
  expect(disk.paths()).toEqual([inScratch, inScratch]);
});

test("the page is A4, with only this platform's kind of margin", async () => {
  await print.toPdf(HTML, 'a.pdf');
  expect(printToFileAsync).toHaveBeenCalledWith({
    width: 595,
    height: 842,
    ...Platform.select({
      ios: { html: HTML, margins: { top: 36, right: 36, bottom: 36, left: 36 } },
      android: { html: expect.stringContaining('@page { margin: 36pt; }'), textZoom: 100 },
    }),
  });
});

test('an answer without a file is a failure', async () => {
  printToFileAsync.mockResolvedValue({});
  await expect(print.toPdf(HTML, 'a.pdf')).rejects.toThrow('no file');
});

test('a print that hangs times out, and only then does the next one start', async () => {
  jest.useFakeTimers();
  printToFileAsync.mockReturnValueOnce(new Promise(() => {}));
  const outcomes = Promise.allSettled([print.toPdf(HTML, 'a.pdf'), print.toPdf(HTML, 'b.pdf')]);

  await jest.advanceTimersByTimeAsync(60000);
  expect(printToFileAsync).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(30000);
  expect(await outcomes).toMatchObject([{ reason: { code: 'timeout' } }, { status: 'fulfilled' }]);
});
