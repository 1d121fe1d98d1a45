import { forEachInTimeSlices } from '../../../src/store/queries/timeSlices';
import { moveClock, setClock } from '../../support/clock';

/** Resolves with the order in which two items and an already pending timer ran. */
async function recordExecutionOrder(itemDurationMs) {
  const events = [];
  const timer = setTimeout(() => events.push('timer'), 0);
  setClock(Date.now());
  await forEachInTimeSlices(['first', 'second'], (item) => {
    events.push(item);
    moveClock(itemDurationMs);
  });
  clearTimeout(timer);
  return events;
}

afterEach(() => jest.restoreAllMocks());

test('items that fit in one time slice run without yielding', async () => {
  expect(await recordExecutionOrder(1)).toEqual(['first', 'second']);
});

test('a pending timer runs once the time slice has expired', async () => {
  expect(await recordExecutionOrder(50)).toEqual(['first', 'timer', 'second']);
});

test('the time slice also expires when the system clock is set back', async () => {
  expect(await recordExecutionOrder(-60000)).toEqual(['first', 'timer', 'second']);
});
