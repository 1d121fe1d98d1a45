import { screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import { fillInputs, openTab, pressButton, toggleSwitch } from './support/actions';
import { launchApp, launchWithLock, mountApp, openTripDetail } from './support/app';
import { setAppState, suspendApp } from './support/device';
import { getHostAncestors, getInput, getSwitch, getTitle } from './support/queries';

const LOCKED_TITLE = 'Haulnote is locked';
const INCLUDE_HIDDEN = { includeHiddenElements: true };

test('enabling the lock protects the app switcher preview', async () => {
  const { handles } = await launchApp({ pro: true });
  await openTab('Settings');
  await toggleSwitch('Biometric lock');
  expect(getSwitch('Biometric lock')).toBeChecked();
  expect(handles.lock.shielded).toBe(true);
});

test('no screen is mounted at launch until verification succeeds', async () => {
  const { handles } = await launchWithLock({ approves: false });
  expect(getTitle()).toBe(LOCKED_TITLE);
  expect(screen.queryByText('Dashboard', INCLUDE_HIDDEN)).toBeNull();
  handles.lock.approves = true;
  await pressButton('Unlock');
  expect(getTitle()).toBe('Dashboard');
});

test.each([
  [59, 'background', 'Dashboard'],
  [60, 'background', LOCKED_TITLE],
  // iOS is 'inactive' during Face ID and in Control Centre.
  [600, 'inactive', 'Dashboard'],
])('%i s in the %s state leads to "%s"', async (seconds, appState, expectedTitle) => {
  const { handles } = await launchWithLock();
  handles.lock.approves = false;
  await suspendApp(seconds, appState);
  expect(getTitle()).toBe(expectedTitle);
});

test('the app is covered while it is in the background', async () => {
  await launchWithLock();
  await setAppState('background');
  expect(screen.getByRole('heading', { name: 'Haulnote' })).toBeVisible();
});

test('the cover is removed when the activity is recreated after being in the background', async () => {
  const services = await launchWithLock();
  await setAppState('background');
  screen.unmount();
  await mountApp(services);
  expect(getTitle()).toBe('Dashboard');
  expect(screen.queryByRole('heading', { name: 'Haulnote' })).toBeNull();
});

describe('locking over a sheet with unsaved input', () => {
  let lockState;

  beforeEach(async () => {
    lockState = (await launchWithLock()).handles.lock;
    await openTripDetail();
    await pressButton('Close trip');
    await fillInputs({ 'End km': '1330' });
    lockState.approves = false;
    await suspendApp(120);
  });

  test('hides the logbook from screen readers', () => {
    expect(screen.queryByText(/AB12CD|Bursa/)).toBeNull();
    expect(screen.getByRole('button')).toHaveAccessibleName('Unlock');
  });

  test('unlocks to the Dashboard, which resumes the sheet', async () => {
    lockState.approves = true;
    await pressButton('Unlock');
    expect(getTitle()).toBe('Dashboard');
    await pressButton('Resume');
    expect(getInput('End km')).toHaveDisplayValue('1330');
  });

  if (Platform.OS === 'ios') {
    test("avoids display: 'none', which destroys the native views", () => {
      const ancestors = getHostAncestors(screen.getByLabelText('End km', INCLUDE_HIDDEN));
      const displays = ancestors.map(({ props }) => StyleSheet.flatten(props.style)?.display);
      expect(displays).not.toContain('none');
    });
  }
});
