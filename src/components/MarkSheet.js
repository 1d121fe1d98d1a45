import { useDispatch } from 'react-redux';
import { useAttach } from '../hooks/useAttach';
import { usePrompts } from '../hooks/usePrompts';
import { photosOfMark } from '../rules/evidence';
import { showMark } from '../rules/condition';
import { ENDS, markNoteField } from '../rules/handover';
import { noteMark } from '../store/handoverActions';
import ActionButton from './ActionButton';
import AddFileButtons from './AddFileButtons';
import Cluster from './Cluster';
import FormSheet from './FormSheet';
import Thumbnail from './Thumbnail';

/** The note and the photos of a mark that is already saved. */
export default function MarkSheet({ trip, end, mark, onDelete, onClose }) {
  const dispatch = useDispatch();
  const { confirm } = usePrompts();
  const { attach, progress } = useAttach();
  const target = { tripId: trip.id, kind: ENDS[end].photos, markId: mark.id };
  const photos = photosOfMark(trip, mark);

  async function remove() {
    const message = "Any photos of it stay among the trip's attachments.";
    if (await confirm({ title: 'Delete this mark?', message, action: 'Delete', danger: true }))
      onDelete();
  }

  return (
    <FormSheet
      title={showMark(mark)}
      fields={[markNoteField]}
      record={mark}
      action="Done"
      autoFocus={false}
      onSave={async ({ note }) => note === mark.note || dispatch(noteMark(trip.id, mark.id, note))}
      onClose={onClose}
    >
      {photos.length > 0 && (
        <Cluster>
          {photos.map((file) => (
            <Thumbnail key={file.id} file={file} side={80} />
          ))}
        </Cluster>
      )}
      <AddFileButtons look="outlined" progress={progress} onAdd={(via) => attach(target, via)} />
      <ActionButton
        title="Delete mark"
        icon="trash-outline"
        look="quiet"
        tone="danger"
        onPress={remove}
      />
    </FormSheet>
  );
}
