import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { useDeleteTrip } from '../hooks/useDeleteTrip';
import { useNewTrip } from '../hooks/useOpenScreen';
import { usePrompts } from '../hooks/usePrompts';
import { useTask } from '../hooks/useTask';
import { repeatOf, returnOf } from '../rules/tripForm';
import { isCompleted } from '../rules/trips';
import { selectUnit } from '../store/selectors';
import { reopenTrip } from '../store/tripActions';
import MenuPanel from './MenuPanel';
import MenuRow from './MenuRow';

/** What can be done with a trip, besides the next step in the footer. */
export default function TripMenu({ trip, onShare }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const unit = useSelector(selectUnit);
  const { confirm, notify } = usePrompts();
  const { run } = useTask();
  const newTrip = useNewTrip();
  const remove = useDeleteTrip();

  async function reopen() {
    const sure = await confirm({
      title: 'Reopen this trip?',
      message: `Its end ${unit}, ${trip.endKm}, and its end time are cleared. It leaves the totals until you close it again.`,
      action: 'Reopen',
    });
    if (!sure) return;
    run(async () => {
      await dispatch(reopenTrip(trip.id));
      notify({ message: 'Trip reopened.' });
    });
  }

  return (
    <MenuPanel>
      <MenuRow
        icon="create-outline"
        title="Edit"
        onPress={() => navigation.navigate('TripForm', { tripId: trip.id })}
      />
      {!isCompleted(trip) && (
        <MenuRow icon="share-outline" title="Share trip PDF" onPress={onShare} />
      )}
      <MenuRow
        icon="repeat-outline"
        title="Repeat trip"
        onPress={() => newTrip({ known: repeatOf(trip) })}
      />
      <MenuRow
        icon="return-down-back-outline"
        title="Return trip"
        onPress={() => newTrip({ known: returnOf(trip) })}
      />
      {isCompleted(trip) && <MenuRow icon="lock-open-outline" title="Reopen" onPress={reopen} />}
      <MenuRow icon="trash-outline" tone="danger" title="Delete" onPress={() => remove(trip)} />
    </MenuPanel>
  );
}
