import { StyleSheet } from 'react-native';
import { palette } from '../theme';
import Glyph from './Glyph';
import Tappable from './Tappable';

export default function GlyphButton({ icon, color = palette.ink, ...props }) {
  return (
    <Tappable style={styles.button} {...props}>
      <Glyph name={icon} color={color} size={24} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
