import { useWatch } from 'react-hook-form';
import { applies } from '../rules/forms';
import ChassisControl from './ChassisControl';
import FormField from './FormField';
import Panel from './Panel';

const COUNT = 'cargo.vehiclesCount';

export default function CargoFields({ form, fields, order, trip }) {
  const shown = useWatch({
    control: form.control,
    name: 'cargo',
    compute: (cargo) => fields.map((field) => applies(field, cargo)),
  });

  /** The vehicle count follows the list of chassis numbers, unless the user raised it. */
  function followList(before, after) {
    const count = Number(form.getValues(COUNT));
    if (count > before && count >= after) return;
    form.setValue(COUNT, after ? String(after) : '', { shouldDirty: true });
    form.clearErrors(COUNT);
  }

  const chassis = { Control: ChassisControl, trip, onCountChange: followList };
  return (
    <Panel title="Cargo">
      {fields
        .filter((_, index) => shown[index])
        .map((field) => (
          <FormField
            key={field.name}
            form={form}
            field={field}
            order={order}
            {...(field.input === 'chassis' && chassis)}
          />
        ))}
    </Panel>
  );
}
