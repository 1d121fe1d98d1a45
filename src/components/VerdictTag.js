import Tag from './Tag';

/** What one inspection found. */
export default function VerdictTag({ state: { inspected, marks, verdict } }) {
  const found = marks.length
    ? { tone: 'warning', icon: 'warning' }
    : { tone: 'good', icon: 'checkmark-circle' };
  return <Tag {...(inspected && found)}>{verdict}</Tag>;
}
