import Cluster from './Cluster';
import Pill from './Pill';

/** A choice among a few `options`: { value, label, icon }. */
export default function PillRow({ label, options, value, onChange }) {
  return (
    <Cluster role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Pill
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          look={option.value === value ? 'chosen' : 'plain'}
          title={option.label}
          icon={option.icon}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Cluster>
  );
}
