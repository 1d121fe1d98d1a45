import { useState } from 'react';
import { useDispatch } from 'react-redux';
import ActionButton from '../components/ActionButton';
import InspectionCard from '../components/InspectionCard';
import MarkSheet from '../components/MarkSheet';
import NewMarkSheet from '../components/NewMarkSheet';
import Page from '../components/Page';
import ReadingPanel from '../components/ReadingPanel';
import SignedWarning from '../components/SignedWarning';
import Words from '../components/Words';
import { useServices } from '../hooks/useServices';
import { useTask } from '../hooks/useTask';
import { useTrip } from '../hooks/useTrip';
import { cleanVerdict, conditionOf, marksShownAt } from '../rules/condition';
import { ENDS } from '../rules/handover';
import { isConditionSigned } from '../rules/signedFacts';
import { showCargo } from '../rules/trips';
import { addMark, deleteMark, recordNoDamage } from '../store/handoverActions';

function whichOnes(count, total) {
  if (count === total) return count === 2 ? 'both' : `all ${count}`;
  return `the other ${count === 1 ? 'one' : count}`;
}

export default function ConditionScreen({ navigation, route }) {
  const { tripId, end } = route.params;
  const dispatch = useDispatch();
  const { newId } = useServices();
  const trip = useTrip(tripId);
  const { run } = useTask();
  const [marking, setMarking] = useState(null);
  const [openMarkId, setOpenMarkId] = useState(null);

  const entries = conditionOf(trip);
  const rest = entries.filter((entry) => !entry[end].inspected);
  const openMark = entries.flatMap((entry) => entry[end].marks).find(({ id }) => id === openMarkId);

  function mark(subject, damage) {
    const id = newId();
    run(async () => {
      await dispatch(addMark(tripId, end, subject, { id, ...damage }));
      setMarking(null);
      // "Damaged" or "Short" says little without a note, so the load's mark opens at once.
      if (!damage.part) setOpenMarkId(id);
    });
  }

  const clearRest = () =>
    run(() =>
      dispatch(
        recordNoDamage(
          tripId,
          end,
          rest.map((entry) => entry.subject),
        ),
      ),
    );
  const verdict = cleanVerdict(
    null,
    rest.every((entry) => entry[end].compared),
  );
  const footer =
    entries.length > 1 && rest.length > 0 ? (
      <ActionButton
        title={`${verdict} on ${whichOnes(rest.length, entries.length)}`}
        icon="checkmark-done"
        onPress={clearRest}
      />
    ) : (
      <ActionButton title="Done" onPress={navigation.goBack} />
    );

  return (
    <Page title={ENDS[end].title} footer={footer}>
      <Words look="note" numberOfLines={2}>
        {showCargo(trip)}
      </Words>
      {isConditionSigned(trip, end) && <SignedWarning />}
      {entries.map((entry) => (
        <InspectionCard
          key={entry.subject}
          trip={trip}
          end={end}
          entry={entry}
          onMark={(kind) => (kind ? mark(entry.subject, { kind }) : setMarking(entry))}
          onOpenMark={setOpenMarkId}
        />
      ))}
      <ReadingPanel trip={trip} end={end} />
      {marking && (
        <NewMarkSheet
          label={marking.label}
          marks={marksShownAt(marking, end)}
          onMark={(damage) => mark(marking.subject, damage)}
          onClose={() => setMarking(null)}
        />
      )}
      {openMark && (
        <MarkSheet
          trip={trip}
          end={end}
          mark={openMark}
          onDelete={() => run(() => dispatch(deleteMark(tripId, openMarkId)))}
          onClose={() => setOpenMarkId(null)}
        />
      )}
    </Page>
  );
}
