import * as fc from 'fast-check';
import { extensionOf, tripFileName } from '../../src/rules/fileNames';
import { referenceOf } from '../../src/rules/trips';
import { forAll } from '../support/properties';
import { makeTrip } from '../support/trips';

// In fives, its first 30 bits are 19, 7, 20, 2, 23 and 29.
const ID = '99e82bf4-0000-4000-8000-000000000000';

test('a shared file is named by plate, day and reference', () => {
  expect(tripFileName(makeTrip({ id: ID }), 'pdf')).toBe('Haulnote_AB12CD_2027-03-29_K7M2QX.pdf');
});

test('a completed trip is named by the day it ended, and a plate keeps its script', () => {
  const trip = makeTrip({
    id: ID,
    plateText: 'КА 12/34',
    endKm: 1100,
    endAt: '2027-03-31T23:30:00+02:00',
  });
  expect(tripFileName(trip, 'pdf')).toBe('Haulnote_КА-12-34_2027-03-31_K7M2QX.pdf');
});

test('no plate gives a name that a file system refuses', () => {
  forAll([fc.string({ maxLength: 200, size: 'max' })], (plateText) => {
    expect(tripFileName(makeTrip({ plateText }), 'pdf')).toMatch(/^[\w-]{1,100}\.pdf$/);
  });
});

test('a reference is six characters that are hard to mistake for others', () => {
  forAll([fc.uuid()], (id) => expect(referenceOf({ id })).toMatch(/^[^\W_a-zILOU]{6}$/));
});

test.each([
  ['CMR scan.v2.PDF', 'pdf'],
  ['scan', 'bin'],
  [null, 'bin'],
])('the extension of %j is %s', (name, extension) => expect(extensionOf(name)).toBe(extension));
