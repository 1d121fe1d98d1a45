import { useState } from 'react';
import { rangeError } from '../rules/periods';
import FieldNote from './FieldNote';
import MomentField from './MomentField';
import SideBySide from './SideBySide';

/** From and To. A range that can't be is held here with its message, and changes nothing. */
export default function RangeFields({ range, onChange }) {
  const [refused, setRefused] = useState(null);
  const shown = refused ?? range;

  function change(days) {
    const next = { ...shown, ...days };
    setRefused(rangeError(next) ? next : null);
    if (!rangeError(next)) onChange(next);
  }

  return (
    <>
      <SideBySide>
        <MomentField
          dayOnly
          field={{ label: 'From' }}
          value={shown.from}
          onChange={(from) => change({ from })}
        />
        <MomentField
          dayOnly
          field={{ label: 'To' }}
          value={shown.to}
          onChange={(to) => change({ to })}
        />
      </SideBySide>
      <FieldNote error={rangeError(shown)} />
    </>
  );
}
