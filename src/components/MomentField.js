import { clockOf, showDay, showMoment, withClock } from '../rules/moments';
import Field from './Field';
import MomentBox from './MomentBox';

/** Picks a moment, or a day when `dayOnly`. */
export default function MomentField({ ref, field, dayOnly, value, error, onChange }) {
  const picker = dayOnly
    ? { mode: 'date', value, valueText: showDay(value), onChange }
    : {
        mode: 'datetime',
        value: clockOf(value),
        valueText: showMoment(value),
        onChange: (clock) => onChange(withClock(value, clock)),
      };
  return (
    <Field ref={ref} label={field.label} error={error} warning={field.warn?.(value)}>
      <MomentBox label={field.label} {...picker} />
    </Field>
  );
}
