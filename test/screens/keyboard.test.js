import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, KeyboardAvoidingView, Platform, ScrollView, StyleSheet } from 'react-native';
import { fireLayout, openTab, pressButton, selectOption } from './support/actions';
import { launchApp } from './support/app';
import { flushUpdates, KEYBOARD_HEIGHT, showKeyboard } from './support/device';
import { getButton, getHostAncestors, getInput } from './support/queries';

async function layOutAvoidingViews() {
  for (const view of screen.UNSAFE_getAllByType(KeyboardAvoidingView)) {
    fireLayout(view.children[0], Dimensions.get('window'));
  }
  await flushUpdates();
}

const getAncestorBottomPaddings = (element) =>
  getHostAncestors(element).map(({ props }) => StyleSheet.flatten(props.style)?.paddingBottom);

beforeEach(async () => {
  await launchApp();
  await openTab('New trip');
});

test.each([
  ['Start km', 'General cargo', 'number-pad'],
  ['Weight', 'General cargo', 'decimal-pad'],
  [
    'Set temperature',
    'Food & cold chain',
    Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' }),
  ],
])('"%s" in %s uses the %s keyboard', async (label, category, keyboardType) => {
  await selectOption(category);
  expect(getInput(label)).toHaveProp('keyboardType', keyboardType);
});

test('a code input is capitalised and not autocorrected', async () => {
  await selectOption('Container');
  expect(getInput('Container ID')).toHaveProp('autoCapitalize', 'characters');
  expect(getInput('Container ID')).toHaveProp('autoCorrect', false);
});

test('a number pad labels its return key "Next" when another input follows', () => {
  expect(getInput('Start km')).toHaveProp('returnKeyType', 'next');
});

test('the footer of a screen stays above the keyboard', async () => {
  await layOutAvoidingViews();
  await showKeyboard();
  expect(getAncestorBottomPaddings(getButton('Save trip'))).toContain(KEYBOARD_HEIGHT);
});

test('a sheet that opens while the keyboard is visible stays above it', async () => {
  await showKeyboard();
  await pressButton('Add plate');
  await layOutAvoidingViews();
  expect(getAncestorBottomPaddings(getButton('Save plate'))).toContain(KEYBOARD_HEIGHT);
});

test('the focused field is scrolled into a viewport that the keyboard has shrunk', () => {
  const ancestors = getHostAncestors(getInput('Notes'));
  const field = ancestors.find(({ props }) => props.onLayout);
  const scrollView = ancestors.find(({ type }) => type === 'RCTScrollView');
  field.parent.instance.measureLayout = (_container, onSuccess) => onSuccess(0, 900, 320, 100);

  fireEvent(getInput('Notes'), 'focus');
  fireLayout(scrollView, { width: 390, height: 400 });

  // The field's bottom edge (1000) plus an 8 px margin, minus the viewport height.
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 608, animated: false });
});
