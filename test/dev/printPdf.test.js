import { Readable } from 'node:stream';
import { chromium } from 'playwright-core';
import { printPdf } from '../../dev/server/printPdf';

jest.mock('playwright-core', () => ({ chromium: { launch: jest.fn() } }));
jest.mock('../../dev/server/chromium', () => ({ launchOptions: () => ({}) }));

const page = { setContent: jest.fn(), pdf: async () => '%PDF' };
const browser = { newPage: jest.fn(async () => page), close: jest.fn() };

/** Calls the handler with a made-up request. No socket is opened. */
async function handle({ url = '/dev/print', method = 'POST', from = '127.0.0.1', ...headers }) {
  const request = Object.assign(Readable.from([Buffer.from('<p>Łódź</p>')]), {
    url,
    method,
    socket: { remoteAddress: from },
    headers: { host: 'localhost:8081', origin: 'http://localhost:8081', ...headers },
  });
  const outcome = {};
  const response = {
    writeHead: (status) => (outcome.status = status),
    end: (body) => (outcome.body = body),
  };
  await printPdf(request, response, () => (outcome.passedOn = true));
  return outcome;
}

beforeEach(() => {
  jest.clearAllMocks();
  chromium.launch.mockResolvedValue(browser);
});

test("the app's own page gets a PDF, made with no scripts and no network", async () => {
  expect(await handle({})).toEqual({ status: 200, body: '%PDF' });
  expect(browser.newPage).toHaveBeenCalledWith({ javaScriptEnabled: false, offline: true });
  expect(page.setContent).toHaveBeenCalledWith('<p>Łódź</p>');
  expect(browser.close).toHaveBeenCalled();
});

test.each([
  ['another computer', { from: '192.0.2.7' }],
  ['another site', { origin: 'https://example.com' }],
  ['another local server', { origin: 'http://localhost:3000' }],
  ['no page at all', { origin: undefined }],
  ['a name pointed here', { host: 'localhost.example', origin: 'http://localhost.example' }],
])('a request from %s is refused', async (_, request) => {
  expect(await handle(request)).toMatchObject({ status: 403 });
  expect(chromium.launch).not.toHaveBeenCalled();
});

test('only a POST prints, and other addresses are passed on', async () => {
  expect(await handle({ method: 'GET' })).toMatchObject({ status: 405 });
  expect(await handle({ url: '/index.html' })).toEqual({ passedOn: true });
});
