import { Text } from 'react-native-paper';
import { textStyles, tones } from '../theme';

/** Text in one of the theme's looks. With a `level` it is a heading. */
export default function Words({ look = 'body', tone, level, style, ...props }) {
  return (
    <Text
      role={level ? 'heading' : undefined}
      aria-level={level}
      style={[textStyles[look], tone && { color: tones[tone].ink }, style]}
      {...props}
    />
  );
}
