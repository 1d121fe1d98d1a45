import { useState } from 'react';
import ActionButton from './ActionButton';
import Pill from './Pill';
import PillRow from './PillRow';
import Sheet from './Sheet';

/**
 * A pill that opens a choice of `options`, or of none of them, which `all` names. `details` maps a
 * value to further inputs that it needs, and `text` replaces how the choice reads.
 */
export default function FilterPill({ label, all, options, chosen, text, details = {}, onChange }) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const title = text ?? chosen?.label;
  const detail = chosen && details[chosen.value];

  function choose(value) {
    onChange(options.find((option) => option.value === value) ?? null);
    if (!details[value]) close();
  }

  return (
    <>
      <Pill
        title={title ?? label}
        label={title ? `${label}: ${title}` : label}
        look={chosen ? 'chosen' : 'plain'}
        iconAfter="chevron-down"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet
          title={label}
          onClose={close}
          footer={detail && <ActionButton title="Done" onPress={close} />}
        >
          <PillRow
            label={label}
            options={[{ value: null, label: all }, ...options]}
            value={chosen?.value ?? null}
            onChange={choose}
          />
          {detail}
        </Sheet>
      )}
    </>
  );
}
