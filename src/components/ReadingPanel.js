import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { CATEGORIES } from '../rules/categories';
import { readingAt } from '../rules/condition';
import { ENDS } from '../rules/handover';
import { recordReading } from '../store/handoverActions';
import FormSheet from './FormSheet';
import MenuPanel from './MenuPanel';
import MenuRow from './MenuRow';

/** What the trip's category measures at each end, if anything. */
export default function ReadingPanel({ trip, end }) {
  const dispatch = useDispatch();
  const [open, setOpen] = useState(false);
  const { reading: field, icon } = CATEGORIES[trip.category];
  if (!field) return null;
  return (
    <>
      <MenuPanel>
        <MenuRow
          icon={icon}
          title={field.label}
          value={readingAt(trip, end).value}
          hint={end === 'delivery' ? `At loading: ${readingAt(trip, 'loading').value}` : undefined}
          onPress={() => setOpen(true)}
        />
      </MenuPanel>
      {open && (
        <FormSheet
          title={ENDS[end].title}
          fields={[field]}
          record={trip.handover[end]}
          onSave={({ reading }) => dispatch(recordReading(trip.id, end, reading))}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
