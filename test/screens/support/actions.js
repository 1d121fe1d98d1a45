import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { flushUpdates } from './device';
import { getButton, getInput, getSwitch } from './queries';

const TAB_ROLE = Platform.select({ ios: 'button', android: 'tab' });

export async function pressElement(element) {
  fireEvent.press(element);
  await flushUpdates();
}

export const pressButton = (name) => pressElement(getButton(name));

export const toggleSwitch = (name) => pressElement(getSwitch(name));

export const selectOption = (name) => pressElement(screen.getByRole('radio', { name }));

/** The tab bar is rendered last, after any button of the same name on the screen. */
export const openTab = (title) =>
  pressElement(screen.getAllByRole(TAB_ROLE, { name: new RegExp(`^${title}`) }).at(-1));

export async function fillInputs(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(getInput(label), text);
    await flushUpdates();
  }
}

export const fireLayout = (element, size) =>
  fireEvent(element, 'layout', { nativeEvent: { layout: { x: 0, y: 0, ...size } }, persist() {} });

export async function drawSignature() {
  const points = [20, 20, 80, 140, 140].map((x) => ({ x, y: x / 2 }));
  act(() => fireGestureHandler(getByGestureTestId('signature'), points));
  await flushUpdates();
}
