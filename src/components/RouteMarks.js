import { StyleSheet, View } from 'react-native';
import { palette, space } from '../theme';
import Words from './Words';

/** The two places beside an orange dot, a line and a green dot, each with an optional note. */
export default function RouteMarks({ trip, notes = [], lines }) {
  const stops = [
    { place: trip.loadingPoint, color: palette.orange },
    { place: trip.deliveryPoint, color: palette.green },
  ];
  return (
    <View>
      {stops.map(({ place, color }, index) => (
        <View key={color} style={styles.stop}>
          <View style={styles.marks}>
            <View style={[styles.dot, { backgroundColor: color }]} />
            {index === 0 && <View style={styles.line} />}
          </View>
          <View style={[styles.text, index === 0 && styles.first]}>
            <Words look="strong" numberOfLines={lines}>
              {place}
            </Words>
            {notes[index] && <Words look="note">{notes[index]}</Words>}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stop: { flexDirection: 'row', gap: space.md },
  marks: { alignItems: 'center' },
  dot: { width: 12, height: 12, borderRadius: 6, marginTop: space.xs },
  line: { flex: 1, width: 2, marginTop: 3, backgroundColor: palette.outline, opacity: 0.4 },
  text: { flex: 1, gap: 2 },
  first: { paddingBottom: space.md },
});
