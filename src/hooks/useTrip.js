import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectTrip } from '../store/selectors';

/** Returns the trip with `id`, and navigates back when that trip is deleted. */
export function useTrip(id) {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const trip = useSelector((state) => selectTrip(state, id));
  const [lastSeen, setLastSeen] = useState(trip);
  if (trip && trip !== lastSeen) setLastSeen(trip);

  useEffect(() => {
    if (!trip && focused) navigation.goBack();
  }, [trip, focused, navigation]);

  return trip ?? lastSeen;
}
