import DateTimePicker from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useRef, useState } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import { palette } from '../theme';
import { openMomentDialogs } from './androidMomentDialogs';

const PATTERNS = { date: 'yyyy-MM-dd', datetime: "yyyy-MM-dd'T'HH:mm" };

/** Makes its children open the phone's own picker. Values are wall-clock text, with no offset. */
export default function MomentPicker({ label, mode, value, valueText, onChange, children }) {
  const [wheelsShown, setWheelsShown] = useState(false);
  const closeDialogs = useRef(null);
  useEffect(() => () => closeDialogs.current?.(), []);

  const date = value ? parseISO(value) : new Date();
  const onPick = (picked) => onChange(lightFormat(picked, PATTERNS[mode]));

  function open() {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') {
      setWheelsShown(!wheelsShown);
    } else {
      closeDialogs.current = openMomentDialogs({ date, withTime: mode === 'datetime', onPick });
    }
  }

  return (
    <View>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={valueText}
        aria-expanded={Platform.OS === 'ios' ? wheelsShown : undefined}
        onPress={open}
        style={({ pressed }) => pressed && styles.pressed}
      >
        {children}
      </Pressable>
      {wheelsShown && (
        <DateTimePicker
          mode={mode}
          // The other displays open a popover, which would draw above the lock screen.
          display="spinner"
          themeVariant="light"
          textColor={palette.ink}
          value={date}
          onValueChange={(event, picked) => onPick(picked)}
          style={styles.wheels}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  // The native view sets its own fixed width, which would overlap adjacent buttons.
  wheels: { alignSelf: 'center', maxWidth: '100%' },
});
