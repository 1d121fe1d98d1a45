import { isCompleted, STATUSES } from '../rules/trips';
import ElapsedTime from './ElapsedTime';
import Tag from './Tag';

export default function StatusTag({ trip }) {
  const { label } = STATUSES[trip.status];
  return isCompleted(trip) ? (
    <Tag tone="good" icon="checkmark-circle">
      {label}
    </Tag>
  ) : (
    <Tag tone="warning" icon="time">
      {label} · <ElapsedTime since={trip.startAt} />
    </Tag>
  );
}
