import { getFutureEndWarning, isDefaultEndTimeUnlikely } from '../../src/rules/endTime';

const START_AT = '2027-03-01T08:00:00+01:00';

test.each([
  ['entered at loading, closed after a week', START_AT, '2027-03-08T08:00:00+01:00', false],
  ['entered at the first break', '2027-03-01T12:30:00+01:00', '2027-03-02T08:00:00+01:00', false],
  ['entered the next day', '2027-03-02T09:00:00+01:00', '2027-03-02T09:01:00+01:00', true],
  ['left active for three weeks', START_AT, '2027-03-22T08:00:00+01:00', true],
])('the default end time of a trip %s', (_description, createdAt, now, expectedUnlikely) => {
  const trip = { startAt: START_AT, createdAt };
  expect(isDefaultEndTimeUnlikely(trip, Date.parse(now))).toBe(expectedUnlikely);
});

test.each([
  ['2027-03-01T08:30:00+01:00', null],
  ['2028-03-01T08:00:00+01:00', 'This is in the future. You can still save.'],
])('an end time of %s gives the warning %j', (endAt, expectedWarning) => {
  expect(getFutureEndWarning(endAt, Date.parse(START_AT))).toBe(expectedWarning);
});
