import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { showMonth } from '../rules/periods';
import { space } from '../theme';
import SwipeRow from './SwipeRow';
import TripCard from './TripCard';
import Words from './Words';

const ACTIONS = [{ name: 'delete', label: 'Delete' }];

/** A trip in History. The first of a `month` comes under that month's heading. */
function HistoryRow({ trip, month, onOpen, onDelete }) {
  const remove = () => onDelete(trip);
  return (
    <>
      {month && (
        <Words look="title" level={2} style={styles.month}>
          {showMonth(`${month}-01`)}
        </Words>
      )}
      <SwipeRow onPress={() => onOpen(trip)} onDelete={remove}>
        {(onPress) => (
          <TripCard
            trip={trip}
            onPress={onPress}
            accessibilityActions={ACTIONS}
            onAccessibilityAction={remove}
          />
        )}
      </SwipeRow>
    </>
  );
}

export default memo(HistoryRow);

const styles = StyleSheet.create({
  month: { marginTop: space.xs, marginBottom: space.md },
});
