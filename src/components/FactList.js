import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import Words from './Words';

/** `facts` is [{ label, value, tone, figures }]. A value too long for its line moves under the label. */
export default function FactList({ facts }) {
  return (
    <View style={styles.list}>
      {facts.map(({ label, value, tone, figures }) => (
        <View key={label} accessible style={styles.fact}>
          <Words tone="plain" style={styles.label}>
            {label}
          </Words>
          <Words
            look="strong"
            tone={tone}
            selectable
            style={[styles.value, figures && styles.figures]}
          >
            {value}
          </Words>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.lg,
  },
  label: { flexShrink: 1 },
  figures: { textAlign: 'right' },
  value: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
