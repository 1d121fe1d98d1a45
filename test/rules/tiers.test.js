import { roomFor, tierAt } from '../../src/rules/tiers';

const expiresAt = '2027-04-12T08:00:00.000Z';
const end = Date.parse(expiresAt);

test.each([
  ['trips', 5],
  ['plates', 2],
  ['files', 1],
  ['signature', 0],
  ['tripPdf', 0],
  ['reports', 0],
  ['statistics', 0],
  ['backup', 0],
  ['lock', 0],
])('%s: the free tier allows %i, and a trial or Pro any number', (feature, allowed) => {
  expect(roomFor('free', feature)).toBe(allowed);
  expect(roomFor('free', feature, allowed + 3)).toBe(0);
  expect(roomFor('trial', feature, 1000)).toBe(Infinity);
  expect(roomFor('pro', feature, 1000)).toBe(Infinity);
});

test('a trial ends by the clock', () => {
  expect(tierAt({ tier: 'trial', expiresAt }, end - 1)).toBe('trial');
  expect(tierAt({ tier: 'trial', expiresAt }, end)).toBe('free');
});

test('a paid tier outlasts its date', () => {
  expect(tierAt({ tier: 'pro', expiresAt }, end + 1)).toBe('pro');
});
