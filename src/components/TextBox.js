import { useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { inputStyle, palette, size, space, textStyles } from '../theme';
import { MAX_FONT_SCALE } from './Words';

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
    // iOS number pads have no return key, so React Native shows this one in a toolbar.
    returnKeyType: onNext ? 'next' : 'done',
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
        maxFontSizeMultiplier={MAX_FONT_SCALE}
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
