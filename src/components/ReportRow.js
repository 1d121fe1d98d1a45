import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import TripCard from './TripCard';

function ReportRow({ trip }) {
  const navigation = useNavigation();
  return (
    <TripCard trip={trip} onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })} />
  );
}

export default memo(ReportRow);
