import { useDispatch, useSelector } from 'react-redux';
import { usePrompts } from '../hooks/usePrompts';
import { useTask } from '../hooks/useTask';
import { dayAt, showDay, timeOf } from '../rules/moments';
import { FEATURES } from '../rules/tiers';
import { askBilling } from '../store/entitlementActions';
import { selectEntitlement, selectTier, selectTripCount } from '../store/selectors';
import MenuPanel from './MenuPanel';
import MenuRow from './MenuRow';

const PLANS = { free: 'Free', trial: 'Pro trial', pro: 'Pro' };

export default function SubscriptionPanel() {
  const dispatch = useDispatch();
  const tier = useSelector(selectTier);
  const { expiresAt } = useSelector(selectEntitlement);
  const trips = useSelector(selectTripCount);
  const { notify, offerPro } = usePrompts();
  const { run, busy } = useTask();
  const isFree = tier === 'free';

  const facts = [
    { label: 'Plan', value: PLANS[tier] },
    isFree && { label: 'Trips', value: `${trips} (limit ${FEATURES.trips.free})` },
    !isFree &&
      expiresAt && {
        label: tier === 'trial' ? 'Ends' : 'Paid until',
        value: showDay(dayAt(timeOf(expiresAt))),
      },
  ];

  const restore = () =>
    run(async () => {
      if (await dispatch(askBilling('restore')))
        notify({ message: 'Your purchases are restored.' });
    });

  return (
    <MenuPanel title="Subscription" facts={facts.filter(Boolean)}>
      {isFree && (
        <MenuRow icon="star-outline" tone="good" title="Haulnote Pro" onPress={offerPro} />
      )}
      <MenuRow
        icon="refresh-outline"
        title="Restore purchases"
        value={busy ? 'Asking the store…' : undefined}
        onPress={restore}
      />
    </MenuPanel>
  );
}
