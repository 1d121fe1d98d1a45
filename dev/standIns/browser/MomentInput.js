import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radius } from '../../../src/theme';

const INPUTS = {
  date: { type: 'date', min: '1900-01-01', max: '9999-12-31' },
  datetime: { type: 'datetime-local', min: '1900-01-01T00:00', max: '9999-12-31T23:59' },
};

const OVER_THE_FACE = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};

/** The browser's own date input, unseen over the field that the app draws. */
export default function MomentInput({ label, mode, value, onChange, children }) {
  // Half-typed input stays here. The year 2027 passes through 0002 on its way.
  const [unfinished, setUnfinished] = useState(null);
  const [focused, setFocused] = useState(false);

  function change({ target }) {
    const isWhole = target.value !== '' && target.validity.valid;
    setUnfinished(isWhole ? null : target.value);
    if (isWhole) onChange(target.value);
  }

  function leave() {
    setUnfinished(null);
    setFocused(false);
  }

  return (
    <View style={focused && styles.focusRing}>
      {children}
      <input
        {...INPUTS[mode]}
        aria-label={label}
        value={unfinished ?? value ?? ''}
        onChange={change}
        onClick={({ target }) => target.showPicker()}
        onFocus={() => setFocused(true)}
        onBlur={leave}
        style={OVER_THE_FACE}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  focusRing: {
    borderRadius: radius.control,
    outlineColor: palette.green,
    outlineStyle: 'solid',
    outlineWidth: 2,
  },
});
