import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { PLATE_FIELDS, plateSchema } from '../rules/plates';
import { savePlate } from '../store/plateActions';
import { selectPlates } from '../store/selectors';
import FormSheet from './FormSheet';
import SwitchRow from './SwitchRow';

/** Edits `plate`, or adds one. */
export default function PlateSheet({ plate, category = 'GENERAL', onSaved, onClose }) {
  const dispatch = useDispatch();
  const plates = useSelector(selectPlates);
  const [correctTrips, setCorrectTrips] = useState(false);

  async function save(values) {
    const saved = await dispatch(savePlate({ id: plate?.id, ...values }, { correctTrips }));
    onSaved?.(saved);
  }

  return (
    <FormSheet
      title={plate ? 'Edit plate' : 'New plate'}
      fields={PLATE_FIELDS}
      record={plate ?? { category }}
      schema={plateSchema(plate?.id, plates)}
      action="Save plate"
      onSave={save}
      onClose={onClose}
    >
      {plate && (
        <SwitchRow
          title="Correct earlier trips too"
          hint="For a mistyped plate. Otherwise they keep the one that they were driven with."
          on={correctTrips}
          onChange={setCorrectTrips}
        />
      )}
    </FormSheet>
  );
}
