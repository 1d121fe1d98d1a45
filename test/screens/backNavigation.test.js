import { fireEvent } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { drawSignature, fillInputs, openTab, pressButton } from './support/actions';
import { launchApp, launchOnTripDetail, launchWithLock } from './support/app';
import { flushUpdates, pressHardwareBack, suspendApp } from './support/device';
import { getButton, getHostAncestors, getInput, getTitle } from './support/queries';

const DISCARD_TITLE = 'Discard your changes?';

async function openDirtyForm() {
  await openTab('New trip');
  await fillInputs({ 'Loading point': 'Hamburg' });
}

test('the Back button keeps unsaved input after "Keep editing"', async () => {
  await launchApp();
  await openDirtyForm();
  await pressButton('Back');
  await pressButton('Keep editing');
  expect(getInput('Loading point')).toHaveDisplayValue('Hamburg');
});

if (Platform.OS === 'android') {
  describe('hardware back', () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();

    test('pops a screen', async () => {
      await launchOnTripDetail();
      await pressHardwareBack();
      expect(getTitle()).toBe('History');
    });

    test('closes a sheet and keeps its screen', async () => {
      await launchOnTripDetail();
      await pressButton('Close trip');
      await pressHardwareBack();
      expect(getTitle()).toBe('Trip');
    });

    test('closes only the topmost of two sheets', async () => {
      await launchOnTripDetail();
      await pressButton('Close trip');
      await fillInputs({ 'End km': '1330' });
      await pressHardwareBack();
      expect(getTitle()).toBe(DISCARD_TITLE);
      await pressHardwareBack();
      expect(getInput('End km')).toHaveDisplayValue('1330');
    });

    test('leaves a form with unsaved input only after confirmation', async () => {
      await launchApp();
      await openDirtyForm();
      await pressHardwareBack();
      expect(getTitle()).toBe(DISCARD_TITLE);
      await pressButton('Discard');
      expect(getTitle()).toBe('Dashboard');
    });

    test('asks before it discards a signature', async () => {
      await launchOnTripDetail();
      await pressButton('Capture signature');
      await drawSignature();
      await pressHardwareBack();
      expect(getTitle()).toBe(DISCARD_TITLE);
    });

    test('exits from the lock screen and keeps the form under it', async () => {
      const { handles } = await launchWithLock();
      await openDirtyForm();
      handles.lock.approves = false;
      await suspendApp(120);
      await pressHardwareBack();
      expect(exitApp).toHaveBeenCalledTimes(1);

      handles.lock.approves = true;
      await pressButton('Unlock');
      await pressButton('Resume');
      expect(getInput('Loading point')).toHaveDisplayValue('Hamburg');
    });
  });
}

if (Platform.OS === 'ios') {
  describe('the back swipe', () => {
    const getNativeScreen = () =>
      getHostAncestors(getButton('Back')).find((element) => element.type === 'RNSScreen');

    test('is cancelled on a form with unsaved input, which asks for confirmation', async () => {
      await launchApp();
      await openDirtyForm();
      expect(getNativeScreen()).toHaveProp('preventNativeDismiss', true);
      fireEvent(getNativeScreen(), 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });
      await flushUpdates();
      expect(getTitle()).toBe(DISCARD_TITLE);
    });

    test('is disabled on the Signature screen', async () => {
      await launchOnTripDetail();
      await pressButton('Capture signature');
      expect(getNativeScreen()).toHaveProp('gestureEnabled', false);
    });
  });

  test("VoiceOver's escape gesture closes a sheet", async () => {
    await launchOnTripDetail();
    await pressButton('Close trip');
    fireEvent(getButton('Confirm'), 'accessibilityEscape');
    await flushUpdates();
    expect(getTitle()).toBe('Trip');
  });
}
