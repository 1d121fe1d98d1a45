import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { checkAllowed } from '../store/entitlementActions';
import { useTask } from './useTask';

/** Returns `open(params)` for a screen that takes one more of `feature`, by way of the Pro sheet. */
export function useOpenScreen(name, feature) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { run } = useTask();
  return (params) =>
    run(async () => {
      await dispatch(checkAllowed(feature));
      navigation.navigate(name, params);
    });
}

/** Its params may hold `known`, the values to start the form with. */
export const useNewTrip = () => useOpenScreen('TripForm', 'trips');
