import { useDispatch, useSelector } from 'react-redux';
import { useToday } from '../hooks/useClock';
import { acknowledgeLapse } from '../store/lockActions';
import { selectIsPro, selectLock, selectSession } from '../store/selectors';
import { selectBackupStatus, selectNeedsExport } from '../store/transfer/status';
import ActionButton from './ActionButton';
import Callout from './Callout';
import DamageCallout from './DamageCallout';

/** Whatever puts the logbook at risk, each with the way out. */
export default function SafetyCallouts({ transfers }) {
  const dispatch = useDispatch();
  const today = useToday();
  const { damaged } = useSelector(selectSession);
  const { lapsed } = useSelector(selectLock);
  const restoreFirst = useSelector(
    (state) => selectIsPro(state) && selectBackupStatus(state) === 'restoreFirst',
  );
  const needsExport = useSelector((state) => selectNeedsExport(state, today));

  return (
    <>
      {damaged > 0 && <DamageCallout transfers={transfers} />}
      {lapsed && (
        <Callout
          icon="lock-open-outline"
          title="The lock turned itself off"
          message="This phone no longer has a passcode, so there is nothing to verify you with."
        >
          <ActionButton title="OK" look="outlined" onPress={() => dispatch(acknowledgeLapse())} />
        </Callout>
      )}
      {restoreFirst && (
        <Callout
          icon="cloud-download-outline"
          title="There is a backup from another phone"
          message="Restore it to add its trips here. Until then this phone doesn't back up, so nothing is overwritten."
        >
          <ActionButton title="Restore first" look="outlined" onPress={transfers.restore} />
        </Callout>
      )}
      {needsExport && (
        <Callout
          icon="archive-outline"
          title="Time to keep a copy"
          message="Some trips have gone a month with no full copy outside this phone."
        >
          <ActionButton title="Export now" look="outlined" onPress={transfers.exportAll} />
        </Callout>
      )}
    </>
  );
}
