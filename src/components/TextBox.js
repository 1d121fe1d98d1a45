import { useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { inputStyle, palette, size, space, textStyles } from '../theme';

const KEYBOARDS = {
  words: { autoCapitalize: 'words' },
  sentences: { autoCapitalize: 'sentences', autoCorrect: true },
  search: { autoCapitalize: 'none', returnKeyType: 'search' },
  code: { autoCapitalize: 'characters' },
  whole: { keyboardType: 'number-pad' },
  decimal: { keyboardType: 'decimal-pad' },
  // No number pad on iOS has a minus.
  signed: { keyboardType: Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation' },
};

/** Nor does one have a return key, but 'done' puts a button above it. */
const returnKeyFor = ({ keyboardType = '' }, hasNext) =>
  hasNext && !(Platform.OS === 'ios' && keyboardType.endsWith('-pad')) ? 'next' : 'done';

/** A text input in its frame, with anything `before` and `after` it. */
export default function TextBox({
  keyboard,
  invalid,
  onFocusChange,
  onNext,
  before,
  after,
  ...props
}) {
  const [focused, setFocused] = useState(false);
  const focusTo = (has) => () => {
    setFocused(has);
    onFocusChange?.(has);
  };
  const returnKey = !props.multiline && {
    returnKeyType: returnKeyFor(KEYBOARDS[keyboard], Boolean(onNext)),
    submitBehavior: onNext ? 'submit' : 'blurAndSubmit',
    onSubmitEditing: onNext,
  };
  return (
    <View style={[styles.frame, focused && styles.focused, invalid && styles.invalid]}>
      {before}
      <TextInput
        autoCorrect={false}
        autoComplete="off"
        aria-invalid={invalid}
        placeholderTextColor={palette.outline}
        cursorColor={palette.green}
        style={[styles.input, props.multiline && styles.multiline]}
        onFocus={focusTo(true)}
        onBlur={focusTo(false)}
        {...returnKey}
        {...KEYBOARDS[keyboard]}
        {...props}
      />
      {after}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...inputStyle, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  focused: { borderColor: palette.green, boxShadow: `inset 0 0 0 1px ${palette.green}` },
  invalid: { borderColor: palette.red, boxShadow: `inset 0 0 0 1px ${palette.red}` },
  input: {
    ...textStyles.body,
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    maxHeight: 160,
    paddingTop: space.lg,
    paddingBottom: space.lg,
    textAlignVertical: 'top',
  },
});
