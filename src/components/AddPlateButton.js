import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useTask } from '../hooks/useTask';
import { checkAllowed } from '../store/entitlementActions';
import PlateSheet from './PlateSheet';

/** "Add plate", drawn as a `Button`, with the sheet that it opens. */
export default function AddPlateButton({ Button, look, ...sheet }) {
  const dispatch = useDispatch();
  const { run } = useTask();
  const [open, setOpen] = useState(false);

  const start = () =>
    run(async () => {
      await dispatch(checkAllowed('plates'));
      setOpen(true);
    });

  return (
    <>
      <Button title="Add plate" icon="add" look={look} onPress={start} />
      {open && <PlateSheet {...sheet} onClose={() => setOpen(false)} />}
    </>
  );
}
