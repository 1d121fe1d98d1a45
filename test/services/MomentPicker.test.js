import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Platform, Text } from 'react-native';
import MomentPicker from '../../src/services/MomentPicker';

const onChange = jest.fn();
const pressField = () => fireEvent.press(screen.getByRole('button', { name: 'Start time' }));

function openPicker(mode, value) {
  render(
    <MomentPicker label="Start time" valueText="29 Mar 2027" {...{ mode, value, onChange }}>
      <Text>29 Mar 2027</Text>
    </MomentPicker>,
  );
  pressField();
}

beforeEach(() => jest.clearAllMocks());

if (Platform.OS === 'ios') {
  const wheels = () => screen.UNSAFE_queryByType(DateTimePicker);

  test('the wheels open under the field, report the wall clock, and close again', () => {
    openPicker('datetime', '2027-03-29T11:00');
    expect(wheels().props.value).toEqual(new Date(2027, 2, 29, 11, 0));
    fireEvent(wheels(), 'valueChange', {}, new Date(2027, 2, 30, 7, 5));
    expect(onChange).toHaveBeenCalledWith('2027-03-30T07:05');
    pressField();
    expect(wheels()).toBeNull();
  });

  test('a day is read and reported as a local day', () => {
    openPicker('date', '2027-03-29');
    expect(wheels().props.value).toEqual(new Date(2027, 2, 29));
    fireEvent(wheels(), 'valueChange', {}, new Date(2027, 3, 1));
    expect(onChange).toHaveBeenCalledWith('2027-04-01');
  });
} else {
  const dialog = () => DateTimePickerAndroid.open.mock.lastCall[0];

  test('it asks for the date, then for the time on that date', () => {
    openPicker('datetime', '2027-03-29T11:00');
    expect(dialog()).toMatchObject({ mode: 'date', value: new Date(2027, 2, 29, 11, 0) });
    dialog().onValueChange({}, new Date(2027, 2, 30, 11, 0));
    expect(dialog()).toMatchObject({ mode: 'time', value: new Date(2027, 2, 30, 11, 0) });
    dialog().onValueChange({}, new Date(2027, 2, 30, 7, 5));
    expect(onChange.mock.calls).toEqual([['2027-03-30T07:05']]);
  });

  test('a day takes one dialog', () => {
    openPicker('date', '2027-03-29');
    dialog().onValueChange({}, new Date(2027, 3, 1));
    expect(onChange.mock.calls).toEqual([['2027-04-01']]);
  });

  test('cancelling the time changes nothing', () => {
    openPicker('datetime', '2027-03-29T11:00');
    dialog().onValueChange({}, new Date(2027, 2, 30, 11, 0));
    dialog().onDismiss();
    expect(onChange).not.toHaveBeenCalled();
  });

  test.each([
    ['the field goes', () => screen.unmount()],
    ['the app is left', () => AppState.addEventListener.mock.lastCall[1]('background')],
  ])('the dialog closes when %s', (_, leave) => {
    openPicker('datetime', '2027-03-29T11:00');
    leave();
    expect(DateTimePickerAndroid.dismiss.mock.calls).toEqual([['date']]);
  });
}
