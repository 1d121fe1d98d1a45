import { StyleSheet, View } from 'react-native';
import { isOverPlan, showDeviation, showDistance } from '../rules/distances';
import { showNumber } from '../rules/numbers';
import { palette, space } from '../theme';
import Cluster from './Cluster';
import FactList from './FactList';
import MenuPanel from './MenuPanel';
import Words from './Words';

const factsOf = ({ trips, deviation, betweenKm }, unit) => [
  { label: 'Trips', value: showNumber(trips) },
  {
    label: 'Deviation',
    value: showDeviation(deviation),
    tone: isOverPlan(deviation) ? 'warning' : undefined,
  },
  ...(betweenKm === undefined
    ? []
    : [{ label: 'Between trips', value: showDistance(betweenKm, unit) }]),
];

/** `rows` are totals, the most km first, each with a bar for its share of that most. */
export default function StatisticsPanel({ rows, unit, ...panel }) {
  return (
    <MenuPanel {...panel}>
      {rows.map((row) => (
        <View key={row.key} role="group" aria-label={row.label} style={styles.row}>
          <Cluster apart>
            <Words look="strong">{row.label}</Words>
            <Words look="title">{showDistance(row.km, unit)}</Words>
          </Cluster>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${(100 * row.km) / (rows[0].km || 1)}%` }]} />
          </View>
          <FactList facts={factsOf(row, unit)} />
        </View>
      ))}
    </MenuPanel>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm, paddingVertical: space.md },
  track: { borderRadius: space.xs, backgroundColor: palette.wash },
  bar: { height: space.sm, borderRadius: space.xs, backgroundColor: palette.green },
});
