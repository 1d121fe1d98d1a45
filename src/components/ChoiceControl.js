import Field from './Field';
import PillRow from './PillRow';

/** Tapping the chosen pill again clears a choice that is optional. */
export default function ChoiceControl({ ref, field, value, error, onChange }) {
  return (
    <Field ref={ref} label={field.label} optional={!field.required} error={error}>
      <PillRow
        label={field.label}
        options={field.options}
        value={value}
        onChange={(picked) => onChange(picked === value && !field.required ? null : picked)}
      />
    </Field>
  );
}
