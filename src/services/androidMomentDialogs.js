import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { AppState } from 'react-native';

/**
 * Android has no dialog for both, so this asks for the date and then, if wanted, the time.
 * It returns a function that closes whichever dialog is open.
 */
export function openMomentDialogs({ date, withTime, onPick }) {
  let showing = null;
  // A native dialog left open would draw above the lock screen.
  const watch = AppState.addEventListener('change', (state) => state === 'background' && close());

  function finish() {
    showing = null;
    watch.remove();
  }

  function close() {
    if (showing) DateTimePickerAndroid.dismiss(showing);
    finish();
  }

  function ask(mode, value) {
    showing = mode;
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: true,
      onDismiss: finish,
      onError: finish,
      onValueChange(event, picked) {
        if (showing !== mode) return;
        if (mode === 'date' && withTime) {
          ask('time', picked);
        } else {
          finish();
          onPick(picked);
        }
      },
    });
  }

  ask('date', date);
  return close;
}
