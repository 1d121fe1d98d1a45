import { useContext, useEffect, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import FieldNote from './FieldNote';
import { RevealContext } from './ScrollArea';
import Words from './Words';

/**
 * A label above a control, and its error or warning and any `extras` below. All of that stays in
 * sight while the control is `focused`. The ref's `focus` brings it into sight and calls `onFocus`.
 */
export default function Field({
  ref,
  label,
  optional,
  error,
  warning,
  focused,
  onFocus,
  extras,
  children,
}) {
  const box = useRef(null);
  const reveal = useContext(RevealContext);

  useImperativeHandle(ref, () => ({
    focus() {
      onFocus?.();
      reveal?.(box.current);
    },
  }));

  useEffect(() => {
    if (!focused || !reveal) return undefined;
    reveal(box.current);
    return () => reveal(null);
  }, [focused, reveal]);

  return (
    <View ref={box} onLayout={() => focused && reveal?.(box.current)} style={styles.field}>
      <Words look="label">
        {label}
        {optional && (
          <Words look="note" style={styles.optional}>
            {' '}
            (optional)
          </Words>
        )}
      </Words>
      {children}
      <FieldNote error={error} warning={warning} />
      {extras}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  optional: { fontWeight: '400' },
});
