import { screen } from '@testing-library/react-native';
import Svg, { Path } from 'react-native-svg';
import { PARTS } from '../../src/rules/vehicleOutline';
import { textAt } from '../support/stores';
import { cars } from '../support/trips';
import {
  drawSignature,
  fillInputs,
  pressButton,
  pressElement,
  selectOption,
} from './support/actions';
import { launchOnTripDetail } from './support/app';
import { advanceTime, hideKeyboard, showKeyboard } from './support/device';
import { getButton, getTitle, queryButton } from './support/queries';

describe('Condition', () => {
  test('marks the part that is pressed on the vehicle outline', async () => {
    await launchOnTripDetail(cars(1));
    await pressButton('Condition at loading');
    await pressButton('Mark damage');
    const paths = screen.getByLabelText('Vehicle outline').findAllByType(Path);
    await pressElement(paths.find((path) => path.props.d === PARTS.bonnet.path));
    await pressButton('Scratch');
    expect(getButton(/^Mark 1, .*bonnet/i)).toBeVisible();
  });

  test('records no damage for every vehicle at once', async () => {
    await launchOnTripDetail(cars(3));
    await pressButton('Condition at loading');
    await pressButton('No damage on all 3');
    expect(screen.getAllByRole('button', { name: 'Undo' })).toHaveLength(3);
  });

  test('asks for a note on a damaged load', async () => {
    await launchOnTripDetail();
    await pressButton('Condition at delivery');
    await pressButton('Damaged');
    await fillInputs({ Note: 'Two wet cartons' });
    await pressButton('Done');
    expect(getButton(/^Mark 1/)).toHaveTextContent(/Two wet cartons/);
  });

  test('records a reading in a sheet', async () => {
    const categoryData = { setTempC: 0, reeferUnitId: null };
    await launchOnTripDetail({ category: 'FOOD', categoryData });
    await pressButton('Condition at loading');
    await pressButton('Measured temperature');
    await fillInputs({ 'Measured temperature': '0' });
    await pressButton('Save');
    expect(getButton('Measured temperature')).toHaveTextContent(/0\s°C/);
  });
});

test('the reason for a missing signature is recorded in a sheet', async () => {
  await launchOnTripDetail();
  await pressElement(screen.getAllByRole('button', { name: 'No signature' }).at(-1));
  await selectOption('Nobody present');
  await pressButton('Save');
  expect(screen.getByLabelText('Handover at delivery')).toHaveTextContent(/Nobody present/);
});

describe('Signature', () => {
  const CAPTURE_TIMEOUT_MS = 8000;
  const IMAGE_CONTENT = 'signature pixels';

  async function launchOnSignature() {
    const services = await launchOnTripDetail();
    await pressButton('Capture signature');
    await fillInputs({ 'Signer name': 'Test Receiver' });
    const toDataURL = jest
      .spyOn(screen.getByLabelText('Signature pad').findByType(Svg).instance, 'toDataURL')
      .mockImplementation((callback) => callback(btoa(IMAGE_CONTENT)));
    return { services, toDataURL };
  }

  test('stores the captured image and shows it on the trip', async () => {
    const { services } = await launchOnSignature();
    await drawSignature();
    await pressButton('Save');
    expect(screen.getByLabelText('Signature of Test Receiver')).toBeVisible();
    expect(await textAt(services, services.handles.keptPaths()[0])).toBe(IMAGE_CONTENT);
  });

  test('refuses an empty pad', async () => {
    await launchOnSignature();
    await pressButton('Save');
    expect(screen.getByText('Sign on the pad first.')).toBeVisible();
  });

  test('takes reservations in a sheet', async () => {
    await launchOnSignature();
    await pressButton('Reservations');
    await fillInputs({ Reservations: 'Seal was open' });
    await pressButton('Done');
    expect(getButton('Reservations')).toHaveTextContent(/Seal was open/);
  });

  test('keeps the strokes while the keyboard hides the pad', async () => {
    await launchOnSignature();
    await drawSignature();
    await showKeyboard();
    expect(queryButton('Save')).toBeNull();
    await hideKeyboard();
    await pressButton('Save');
    expect(getTitle()).toBe('Trip');
  });

  describe.each([
    ['never calls back', () => {}],
    ['calls back with no argument', (callback) => callback()],
    ['calls back with an empty string', (callback) => callback('')],
  ])('when toDataURL %s', (_description, failingCapture) => {
    async function failToSave() {
      const { services, toDataURL } = await launchOnSignature();
      toDataURL.mockImplementationOnce(failingCapture);
      await drawSignature();
      await pressButton('Save');
      await advanceTime(CAPTURE_TIMEOUT_MS);
      return services;
    }

    test('reports the failure and stores no file', async () => {
      const { handles } = await failToSave();
      expect(screen.getByText("That didn't work. Please try again.")).toBeVisible();
      expect(handles.keptPaths()).toEqual([]);
    });

    test('saves the same strokes on Retry', async () => {
      await failToSave();
      await pressButton('Retry');
      expect(screen.getByLabelText('Signature of Test Receiver')).toBeVisible();
    });
  });
});
