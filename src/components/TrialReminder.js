import { useSelector } from 'react-redux';
import { useClock } from '../hooks/useClock';
import { momentAt, showMoment, timeOf } from '../rules/moments';
import { FEATURES, isTrialEndingSoon } from '../rules/tiers';
import { selectEntitlement } from '../store/selectors';
import Callout from './Callout';

export default function TrialReminder() {
  const entitlement = useSelector(selectEntitlement);
  const isEndingSoon = useClock((now) => isTrialEndingSoon(entitlement, now));
  if (!isEndingSoon) return null;
  return (
    <Callout
      icon="hourglass-outline"
      title={`Your trial ends on ${showMoment(momentAt(timeOf(entitlement.expiresAt)))}`}
      message={`Your records stay. Signatures, PDFs and more than ${FEATURES.trips.free} trips then need Pro.`}
    />
  );
}
