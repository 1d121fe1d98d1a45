import { useDispatch, useSelector } from 'react-redux';
import { DISCARD_QUESTION, usePrompts } from '../hooks/usePrompts';
import { useTask } from '../hooks/useTask';
import { shortened } from '../rules/text';
import { showRoute } from '../rules/trips';
import { findTrip } from '../store/pages';
import { selectDrafts, selectPages } from '../store/selectors';
import { dropDraft } from '../store/tripActions';
import ActionButton from './ActionButton';
import Callout from './Callout';
import SideBySide from './SideBySide';

const point = (text) => shortened(text.trim(), 60) || '…';

/** The trip forms that were left half filled. `onResume` gets the trip's id. */
export default function DraftOffers({ except, onResume }) {
  const dispatch = useDispatch();
  const drafts = useSelector(selectDrafts);
  const pages = useSelector(selectPages);
  const { confirm } = usePrompts();
  const { run } = useTask();

  async function discard(id) {
    if (await confirm({ ...DISCARD_QUESTION, keep: 'Keep' })) run(() => dispatch(dropDraft(id)));
  }

  return Object.keys(drafts)
    .filter((id) => id !== except)
    .map((id) => {
      const trip = findTrip(pages, id);
      const { loadingPoint = '', deliveryPoint = '' } = { ...trip, ...drafts[id] };
      return (
        <Callout
          key={id}
          icon="create-outline"
          title={trip ? 'Changes to a trip are not saved yet' : 'A trip is half filled in'}
          message={showRoute({
            loadingPoint: point(loadingPoint),
            deliveryPoint: point(deliveryPoint),
          })}
        >
          <SideBySide>
            <ActionButton title="Discard" look="quiet" tone="plain" onPress={() => discard(id)} />
            <ActionButton title="Resume" look="outlined" onPress={() => onResume(id)} />
          </SideBySide>
        </Callout>
      );
    });
}
