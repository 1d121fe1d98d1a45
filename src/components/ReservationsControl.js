import { useState } from 'react';
import { shortened, tidy } from '../rules/text';
import FormSheet from './FormSheet';
import MenuRow from './MenuRow';
import Words from './Words';

/** A row that opens a sheet, so that the pad keeps its room for the many who have none. */
export default function ReservationsControl({ field, value, onChange }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <MenuRow
        icon="chatbox-ellipses-outline"
        title={field.label}
        value={value ? shortened(tidy(value), 60) : 'None'}
        onPress={() => setOpen(true)}
      />
      {open && (
        <FormSheet
          title="Sign with reservations"
          fields={[field]}
          record={{ [field.name]: value }}
          action="Done"
          onSave={(values) => onChange(field.toInput(values[field.name]))}
          onClose={() => setOpen(false)}
        >
          <Words look="note">
            Anything that you disagree with. It is printed beside your signature.
          </Words>
        </FormSheet>
      )}
    </>
  );
}
