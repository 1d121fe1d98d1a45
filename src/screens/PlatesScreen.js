import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import ActionButton from '../components/ActionButton';
import AddPlateButton from '../components/AddPlateButton';
import EmptyNote from '../components/EmptyNote';
import MenuPanel from '../components/MenuPanel';
import Page from '../components/Page';
import PlateRow from '../components/PlateRow';
import PlateSheet from '../components/PlateSheet';
import { usePrompts } from '../hooks/usePrompts';
import { useTask } from '../hooks/useTask';
import { deletePlate, savePlate } from '../store/plateActions';
import { selectPlates } from '../store/selectors';

export default function PlatesScreen() {
  const dispatch = useDispatch();
  const plates = useSelector(selectPlates);
  const { confirm } = usePrompts();
  const { run } = useTask();
  const [editing, setEditing] = useState(null);

  async function remove({ id, plate }) {
    const question = {
      title: 'Delete this plate?',
      message: `The trips of ${plate} stay in your logbook.`,
    };
    if (await confirm({ ...question, action: 'Delete', danger: true }))
      run(() => dispatch(deletePlate(id)));
  }

  return (
    <Page title="Plates" footer={<AddPlateButton Button={ActionButton} />}>
      {plates.length ? (
        <MenuPanel note="A new trip starts with the starred plate.">
          {plates.map((plate) => (
            <PlateRow
              key={plate.id}
              plate={plate}
              onEdit={() => setEditing(plate)}
              onStar={() =>
                run(() => dispatch(savePlate({ ...plate, isDefault: !plate.isDefault })))
              }
              onDelete={() => remove(plate)}
            />
          ))}
        </MenuPanel>
      ) : (
        <EmptyNote
          icon="car-outline"
          title="No plates yet"
          message="Add your truck once, and every trip starts with its plate and category."
        />
      )}
      {editing && <PlateSheet plate={editing} onClose={() => setEditing(null)} />}
    </Page>
  );
}
