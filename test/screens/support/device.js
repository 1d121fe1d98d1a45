import { act, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Dimensions, Platform } from 'react-native';
import { findBareStrings } from './bareStrings';

const FRAME_MS = 20;

export const KEYBOARD_HEIGHT = 300;

/** Advances the fake timers by `ms`, and renders the result of every promise that settles. */
export const advanceTime = (ms = FRAME_MS) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Waits for an action and for the effects that it starts, then validates the rendered tree. */
export async function flushUpdates() {
  await advanceTime();
  await advanceTime();
  expect(findBareStrings(screen.toJSON())).toEqual([]);
}

async function emitDeviceEvent(eventName, payload) {
  act(() => DeviceEventEmitter.emit(eventName, payload));
  await flushUpdates();
}

/** Connects the preset's inert AppState mock to `setAppState`. */
export const mockAppState = () =>
  AppState.addEventListener.mockImplementation((eventName, listener) =>
    DeviceEventEmitter.addListener(`appState:${eventName}`, listener),
  );

export const setAppState = (appState) => emitDeviceEvent('appState:change', appState);

/** Holds the app in `appState` for `seconds`. The clock advances, but no timer fires. */
export async function suspendApp(seconds, appState = 'background') {
  await setAppState(appState);
  jest.setSystemTime(Date.now() + seconds * 1000);
  await setAppState('active');
}

export const pressHardwareBack = () => emitDeviceEvent('hardwareBackPress');

async function emitKeyboardEvents(transition, height) {
  const { width, height: windowHeight } = Dimensions.get('window');
  const event = { endCoordinates: { screenX: 0, screenY: windowHeight - height, width, height } };
  if (Platform.OS === 'ios') await emitDeviceEvent(`keyboardWill${transition}`, event);
  await emitDeviceEvent(`keyboardDid${transition}`, event);
}

export const showKeyboard = () => emitKeyboardEvents('Show', KEYBOARD_HEIGHT);

export const hideKeyboard = () => emitKeyboardEvents('Hide', 0);
