import { useSelector } from 'react-redux';
import { useServices } from '../hooks/useServices';
import { selectIsPro } from '../store/selectors';
import ActionButton from './ActionButton';
import EmptyNote from './EmptyNote';

/** What an empty logbook offers: a first trip, and with Pro the backup of an earlier phone. */
export default function FirstTripPrompt({ onNewTrip, onRestore }) {
  const { backupStore } = useServices();
  const isPro = useSelector(selectIsPro);
  return (
    <EmptyNote
      icon="trail-sign-outline"
      title="Log your first trip"
      message="A plate, two places and the odometer are all it takes."
    >
      <ActionButton title="New trip" icon="add" onPress={onNewTrip} />
      {isPro && backupStore && (
        <ActionButton
          title="Restore backup"
          icon="cloud-download-outline"
          look="outlined"
          onPress={onRestore}
        />
      )}
    </EmptyNote>
  );
}
