import { StyleSheet, View } from 'react-native';
import GlyphButton from './GlyphButton';

/** Its children between "Previous `noun`" and "Next `noun`". `onStep` gets -1 or 1. */
export default function Stepper({ noun, atFirst, atLast, onStep, children }) {
  return (
    <View style={styles.line}>
      <GlyphButton
        icon="chevron-back"
        label={`Previous ${noun}`}
        disabled={atFirst}
        onPress={() => onStep(-1)}
      />
      <View aria-live="polite" style={styles.middle}>
        {children}
      </View>
      <GlyphButton
        icon="chevron-forward"
        label={`Next ${noun}`}
        disabled={atLast}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  middle: { flex: 1 },
});
