import { StyleSheet, View } from 'react-native';
import { cardStyle, space } from '../theme';
import Words from './Words';

export default function FigureTile({ label, value, note, tone }) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      accessibilityHint={note}
      style={styles.tile}
    >
      <Words look="note">{label}</Words>
      <Words look="figure" tone={tone} maxFontSizeMultiplier={1.5}>
        {value}
      </Words>
      {note && <Words look="note">{note}</Words>}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { ...cardStyle, flexGrow: 1, gap: 2, paddingVertical: space.md },
});
