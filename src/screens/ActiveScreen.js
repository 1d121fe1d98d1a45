import { useState } from 'react';
import { useSelector } from 'react-redux';
import ActionButton from '../components/ActionButton';
import CloseTripSheet from '../components/CloseTripSheet';
import EmptyNote from '../components/EmptyNote';
import LongList from '../components/LongList';
import Page from '../components/Page';
import TripCard from '../components/TripCard';
import { useNewTrip } from '../hooks/useOpenScreen';
import { selectActiveTrips } from '../store/selectors';

export default function ActiveScreen({ navigation }) {
  const trips = useSelector(selectActiveTrips);
  const [closing, setClosing] = useState(null);
  const newTrip = useNewTrip();
  const open = (trip) => navigation.navigate('TripDetail', { tripId: trip.id });

  return (
    <Page title="Active trips" scrollsItself>
      <LongList
        data={trips}
        renderItem={({ item: trip }) => (
          <TripCard trip={trip} onPress={() => open(trip)}>
            <ActionButton
              title="Close trip"
              icon="flag-outline"
              look="outlined"
              onPress={() => setClosing(trip)}
            />
          </TripCard>
        )}
        ListEmptyComponent={
          <EmptyNote
            icon="navigate-outline"
            title="No active trips"
            message="A trip stays here from loading until you close it."
          >
            <ActionButton title="New trip" icon="add" onPress={newTrip} />
          </EmptyNote>
        }
      />
      {closing && (
        <CloseTripSheet
          trip={closing}
          onClosed={() => open(closing)}
          onClose={() => setClosing(null)}
        />
      )}
    </Page>
  );
}
