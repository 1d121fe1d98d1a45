import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { workedWeek } from '../support/trips';
import { openTab, pressButton } from './support/actions';
import { launchApp, launchOnTripDetail } from './support/app';
import { getButton, getInput } from './support/queries';

const isAccessibleHost = ({ type, props }) => typeof type === 'string' && props.accessible;

test('a tab has a role that the platform can announce', async () => {
  await launchApp();
  const role = Platform.select({ ios: 'button', android: 'tab' });
  expect(screen.getByRole(role, { name: 'Dashboard' })).toBeSelected();
});

test('a sheet announces its title when it opens', async () => {
  await launchOnTripDetail();
  await pressButton('Delete');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Delete this trip?');
});

test('an invalid input exposes its error as a hint', async () => {
  await launchApp();
  await openTab('New trip');
  await pressButton('Save trip');
  expect(getInput('Loading point')).toHaveProp('accessibilityHint', 'Loading point is required.');
});

test('a field error is announced explicitly on iOS only', async () => {
  await launchApp();
  await openTab('New trip');
  await pressButton('Save trip');
  const announcements = AccessibilityInfo.announceForAccessibility.mock.calls.flat();
  expect(announcements.includes('Loading point is required.')).toBe(Platform.OS === 'ios');
});

test('a menu row exposes its value', async () => {
  await launchApp();
  await openTab('Settings');
  expect(getButton('Distance unit')).toHaveAccessibilityValue({ text: 'km' });
});

test('a file tile contains no nested accessible element', async () => {
  const { handles } = await launchOnTripDetail();
  await pressButton('Departure, 0 files');
  handles.queuePick('camera', [{ name: 'load.jpg' }]);
  await pressButton('Take photo');
  expect(getButton(/^Photo 1/).findAll(isAccessibleHost)).toHaveLength(1);
});

if (Platform.OS === 'ios') {
  test('stepping a chart announces the selected week', async () => {
    await launchApp({ pro: true, trips: workedWeek() });
    await pressButton('Previous week of Weekly km');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^22 Mar.*28 Mar 2027: 0\skm$/),
    );
  });
}
