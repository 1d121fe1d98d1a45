import SwitchRow from './SwitchRow';

export default function ToggleControl({ field, value, onChange }) {
  return <SwitchRow title={field.label} on={value} onChange={onChange} />;
}
