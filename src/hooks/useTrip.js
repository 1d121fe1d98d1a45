import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { storedState } from '../store/commit';
import { selectTrip } from '../store/selectors';

/** The trip that a screen is about. Once its deletion is on disk, the screen is left. */
export function useTrip(id) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const focused = useIsFocused();
  const trip = useSelector((state) => selectTrip(state, id));
  const [lastSeen, setLastSeen] = useState(trip);
  if (trip && trip !== lastSeen) setLastSeen(trip);

  useEffect(() => {
    if (trip || !focused) return;
    dispatch(storedState()).then((state) => selectTrip(state, id) || navigation.goBack());
  }, [trip, focused, id, dispatch, navigation]);

  return trip ?? lastSeen;
}
