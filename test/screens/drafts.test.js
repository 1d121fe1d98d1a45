import { interceptCalls } from '../support/faults';
import { openPhone } from '../support/stores';
import { fillInputs, openTab, pressButton } from './support/actions';
import { launchApp, mountApp, restartApp } from './support/app';
import { advanceTime, flushUpdates, setAppState } from './support/device';
import { getInput, getTitle } from './support/queries';

// Longer than the draft's throttle interval.
const SLOW_WRITE_MS = 1000;

test('a draft is resumed after the process is killed in the background', async () => {
  const services = await launchApp();
  await openTab('New trip');
  await fillInputs({ 'Loading point': 'Hamburg' });
  await setAppState('background');
  await restartApp(services);
  await pressButton('Resume');
  expect(getInput('Loading point')).toHaveDisplayValue('Hamburg');
});

test('a draft is stored while typing continues', async () => {
  const services = await launchApp();
  await openTab('New trip');
  for (const notes of ['G', 'Ga', 'Gat', 'Gate', 'Gate ', 'Gate 4']) {
    await advanceTime(200);
    await fillInputs({ Notes: notes });
  }
  await restartApp(services);
  await pressButton('Resume');
  expect(getInput('Notes')).toHaveDisplayValue(/^Gate/);
});

test('a draft whose throttle timer fires during a save is not written', async () => {
  const { services } = await openPhone();
  const callNames = [];
  await mountApp(
    interceptCalls(services, async (callName, runCall) => {
      callNames.push(callName);
      if (callName === 'INSERT page:0') {
        await new Promise((resolve) => setTimeout(resolve, SLOW_WRITE_MS));
      }
      return runCall();
    }),
  );
  await openTab('New trip');
  await fillInputs({ 'Loading point': 'Hamburg', 'Delivery point': 'Łódź', 'Start km': '0' });

  await pressButton('Save trip');
  await advanceTime(SLOW_WRITE_MS);
  await flushUpdates();

  expect(getTitle()).toBe('Trip');
  expect(callNames).not.toContain('INSERT drafts');
});
