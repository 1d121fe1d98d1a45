import { useState } from 'react';
import { rangeError } from '../rules/periods';
import FieldNote from './FieldNote';
import MomentField from './MomentField';
import SideBySide from './SideBySide';

/** From and To inputs. An invalid range stays in local state and is not passed to `onChange`. */
export default function RangeFields({ range, onChange }) {
  const [pendingRange, setPendingRange] = useState(null);
  const shown = pendingRange ?? range;

  async function changeRange(days) {
    const next = { ...shown, ...days };
    setPendingRange(next);
    if (rangeError(next)) return;
    await onChange(next);
    setPendingRange((latest) => (latest === next ? null : latest));
  }

  return (
    <>
      <SideBySide uneven>
        <MomentField
          dayOnly
          field={{ label: 'From' }}
          value={shown.from}
          onChange={(from) => changeRange({ from })}
        />
        <MomentField
          dayOnly
          field={{ label: 'To' }}
          value={shown.to}
          onChange={(to) => changeRange({ to })}
        />
      </SideBySide>
      <FieldNote error={rangeError(shown)} />
    </>
  );
}
