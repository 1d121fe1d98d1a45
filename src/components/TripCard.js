import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { CATEGORIES } from '../rules/categories';
import { actualKm, deviationOf, isOverPlan, showDeviation, showDistance } from '../rules/distances';
import { showMoment } from '../rules/moments';
import { filedAt, isCompleted, showCargo } from '../rules/trips';
import { selectUnit } from '../store/selectors';
import { cardStyle, space } from '../theme';
import Cluster from './Cluster';
import Glyph from './Glyph';
import PlateTag from './PlateTag';
import RouteMarks from './RouteMarks';
import StatusTag from './StatusTag';
import Tappable from './Tappable';
import Words from './Words';

/** A trip in a list, with any button as its child. */
export default function TripCard({ trip, children, ...pressing }) {
  const unit = useSelector(selectUnit);
  const deviation = deviationOf(trip);
  return (
    <View style={styles.card}>
      <Tappable style={styles.body} {...pressing}>
        <Cluster apart>
          <PlateTag>{trip.plateText}</PlateTag>
          <StatusTag trip={trip} />
        </Cluster>
        <RouteMarks trip={trip} lines={2} />
        <View style={styles.cargo}>
          <Glyph name={CATEGORIES[trip.category].icon} size={18} />
          <Words look="note" numberOfLines={2} style={styles.cargoText}>
            {[showCargo(trip), trip.client].filter(Boolean).join(' · ')}
          </Words>
        </View>
        <Cluster apart>
          <Words look="note">{showMoment(filedAt(trip))}</Words>
          {isCompleted(trip) && (
            <Cluster>
              <Words look="label">{showDistance(actualKm(trip), unit)}</Words>
              {deviation && (
                <Words look="note" tone={isOverPlan(deviation) ? 'warning' : 'plain'}>
                  {showDeviation(deviation)}
                </Words>
              )}
            </Cluster>
          )}
        </Cluster>
      </Tappable>
      {children && <View style={styles.action}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...cardStyle, padding: 0, marginBottom: space.md },
  body: { gap: space.md, padding: space.lg },
  cargo: { flexDirection: 'row', gap: space.sm, marginBottom: -space.xs },
  cargoText: { flex: 1 },
  action: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
