import { useState } from 'react';
import { optionsOf } from '../rules/fields';
import { VEHICLE_DAMAGE } from '../rules/handover';
import { OUTLINE, PARTS } from '../rules/vehicleOutline';
import ActionButton from './ActionButton';
import Cluster from './Cluster';
import Pill from './Pill';
import Sheet from './Sheet';
import SideBySide from './SideBySide';
import VehicleOutline from './VehicleOutline';
import Words from './Words';

/** Asks for the part, then for the kind of damage, and calls `onMark({ part, kind })`. */
export default function NewMarkSheet({ label, marks, onMark, onClose }) {
  const [part, setPart] = useState(null);

  if (part) {
    return (
      <Sheet title={PARTS[part].label} onClose={onClose}>
        <Words look="note">What is the damage on {label}?</Words>
        <SideBySide>
          {optionsOf(VEHICLE_DAMAGE).map(({ value: kind, label: title }) => (
            <ActionButton
              key={kind}
              title={title}
              look="outlined"
              tone="warning"
              onPress={() => onMark({ part, kind })}
            />
          ))}
        </SideBySide>
        <ActionButton
          title="Another part"
          icon="arrow-back"
          look="quiet"
          tone="plain"
          onPress={() => setPart(null)}
        />
      </Sheet>
    );
  }

  return (
    <Sheet title="Tap the damaged part" onClose={onClose}>
      <Words look="note">{label}, from above, with the front at the top.</Words>
      <VehicleOutline marks={marks} width={OUTLINE.width} onPick={setPart} />
      <Words look="label">Or pick it from the list</Words>
      <Cluster>
        {optionsOf(PARTS).map(({ value, label: title }) => (
          <Pill key={value} title={title} onPress={() => setPart(value)} />
        ))}
      </Cluster>
    </Sheet>
  );
}
