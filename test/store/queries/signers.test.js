import { withEnd } from '../../../src/rules/handover';
import { toPages } from '../../../src/store/pages';
import { suggestSigners } from '../../../src/store/queries/signers';
import { makeTrip } from '../../support/trips';

const createSignedTrip = (end, signerName, route) =>
  withEnd(makeTrip(route), end, { signature: { signerName } });

const pages = toPages([
  createSignedTrip('delivery', 'Şule Öz', { deliveryPoint: 'İzmir' }),
  createSignedTrip('delivery', 'Şule Öz', { deliveryPoint: 'izmir' }),
  createSignedTrip('loading', 'Suat Kaya', { loadingPoint: 'İzmir', deliveryPoint: 'Milano' }),
]);

test('signers at the same point are suggested once each, newest first', () => {
  expect(suggestSigners(pages, 'Izmir', 'su')).toEqual(['Suat Kaya', 'Şule Öz']);
});

test('signers at other points are not disclosed', () => {
  expect(suggestSigners(pages, 'Milano', 'su')).toEqual([]);
});

test('an empty query suggests nothing', () => {
  expect(suggestSigners(pages, 'İzmir', ' ')).toEqual([]);
});
