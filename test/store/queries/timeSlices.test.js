import { forEachInTimeSlices, waitForIdle } from '../../../src/store/queries/timeSlices';
import { moveClock, setClock } from '../../support/clock';

/** Resolves with the order in which two items and the idle callbacks ran. */
async function recordExecutionOrder(itemDurationMs) {
  const events = [];
  jest.spyOn(globalThis, 'requestIdleCallback').mockImplementation((callback) =>
    setTimeout(() => {
      events.push('idle');
      callback();
    }, 0),
  );
  setClock(Date.now());
  await forEachInTimeSlices(['first', 'second'], (item) => {
    events.push(item);
    moveClock(itemDurationMs);
  });
  return events;
}

afterEach(() => jest.restoreAllMocks());

test('items that fit in one time slice run without yielding', async () => {
  expect(await recordExecutionOrder(1)).toEqual(['first', 'second']);
});

test('the next item waits for an idle callback once the time slice has expired', async () => {
  expect(await recordExecutionOrder(50)).toEqual(['first', 'idle', 'second', 'idle']);
});

test('the time slice also expires when the system clock is set back', async () => {
  expect(await recordExecutionOrder(-60000)).toEqual(['first', 'idle', 'second', 'idle']);
});

describe('waitForIdle, on a thread that is never idle', () => {
  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['requestIdleCallback'] });
    jest.spyOn(globalThis, 'requestIdleCallback').mockImplementation();
  });

  afterEach(() => jest.useRealTimers());

  test('requests its idle callback only from a timer, so other timers can fire', async () => {
    waitForIdle();
    expect(requestIdleCallback).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(0);
    expect(requestIdleCallback).toHaveBeenCalledTimes(1);
  });

  test('resolves after 50 ms', async () => {
    const onResolved = jest.fn();
    waitForIdle().then(onResolved);
    await jest.advanceTimersByTimeAsync(49);
    expect(onResolved).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onResolved).toHaveBeenCalled();
  });
});
