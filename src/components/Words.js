import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { textStyles, tones } from '../theme';

/** iOS scales text by up to 3.6, at which a fixed footer leaves no room for the content. */
export const MAX_FONT_SCALE = 2;

/** Text in one of the theme's looks. With a `level` it is a heading. */
export default function Words({ look = 'body', tone, level, style, ...props }) {
  return (
    <Text
      role={level ? 'heading' : undefined}
      aria-level={level}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.text, textStyles[look], tone && { color: tones[tone].ink }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Forces a word that is wider than its container, such as a chassis number, to break.
  text: { maxWidth: '100%' },
});
