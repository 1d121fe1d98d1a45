import { useDispatch } from 'react-redux';
import { useTask } from '../hooks/useTask';
import { photosOfMark } from '../rules/evidence';
import { cleanVerdict, marksShownAt } from '../rules/condition';
import { LOAD_DAMAGE, WHOLE_LOAD } from '../rules/handover';
import { counted } from '../rules/text';
import { recordNoDamage, undoNoDamage } from '../store/handoverActions';
import ActionButton from './ActionButton';
import Cluster from './Cluster';
import MarkRow from './MarkRow';
import Panel from './Panel';
import SideBySide from './SideBySide';
import VehicleOutline from './VehicleOutline';
import VerdictTag from './VerdictTag';
import Words from './Words';

/** One vehicle, or the whole load, at one end. For the load, `onMark` gets the kind of damage. */
export default function InspectionCard({ trip, end, entry, onMark, onOpenMark }) {
  const dispatch = useDispatch();
  const { run } = useTask();
  const { subject, label, [end]: state } = entry;
  const marks = marksShownAt(entry, end);
  const isVehicle = subject !== WHOLE_LOAD;

  function detailOf(mark) {
    const photos = photosOfMark(trip, mark).length;
    if (photos) return counted(photos, 'photo');
    return mark.note ? 'Add a photo' : 'Add a note or a photo';
  }

  const clean = state.inspected ? (
    <ActionButton
      title="Undo"
      look="outlined"
      tone="plain"
      onPress={() => run(() => dispatch(undoNoDamage(trip.id, end, subject)))}
    />
  ) : (
    <ActionButton
      title={cleanVerdict(subject, state.compared)}
      look="outlined"
      onPress={() => run(() => dispatch(recordNoDamage(trip.id, end, [subject])))}
    />
  );
  const markButton = (title, kind) => (
    <ActionButton
      key={title}
      title={title}
      look="outlined"
      tone="warning"
      onPress={() => onMark(kind)}
    />
  );

  return (
    <Panel role="group" aria-label={label}>
      <Cluster apart>
        <Words look="strong" level={2}>
          {label}
        </Words>
        <VerdictTag state={state} />
      </Cluster>
      {isVehicle && marks.length > 0 && <VehicleOutline marks={marks} width={190} />}
      {marks.map((mark) =>
        state.marks.includes(mark) ? (
          <MarkRow
            key={mark.id}
            mark={mark}
            detail={detailOf(mark)}
            onPress={() => onOpenMark(mark.id)}
          />
        ) : (
          <MarkRow key={mark.id} mark={mark} detail="Marked at loading" />
        ),
      )}
      {!isVehicle && !state.marks.length && clean}
      <SideBySide>
        {isVehicle && !state.marks.length && clean}
        {isVehicle
          ? markButton('Mark damage')
          : Object.entries(LOAD_DAMAGE).map(([kind, damage]) => markButton(damage.label, kind))}
      </SideBySide>
    </Panel>
  );
}
