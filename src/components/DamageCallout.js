import { useDispatch } from 'react-redux';
import { usePrompts } from '../hooks/usePrompts';
import { useServices } from '../hooks/useServices';
import { useTask } from '../hooks/useTask';
import { dismissDamage } from '../store/launchActions';
import { shareRawData } from '../store/shareActions';
import Callout from './Callout';
import MenuPanel from './MenuPanel';
import MenuRow from './MenuRow';

export default function DamageCallout({ transfers }) {
  const dispatch = useDispatch();
  const { backupStore } = useServices();
  const { confirm } = usePrompts();
  const { run } = useTask();

  async function dismiss() {
    const sure = await confirm({
      title: 'Is everything back?',
      message:
        'The damaged data stays on this phone. Trips that are still missing leave the next backup, and their photos are cleared away.',
      action: 'Hide the warning',
      danger: true,
    });
    if (sure) run(() => dispatch(dismissDamage()));
  }

  return (
    <Callout
      tone="danger"
      title="Part of your logbook is damaged"
      message="It is set aside with its files, and the rest is open. Some trips or settings may be missing, and totals too low, until you bring them back from a copy."
    >
      <MenuPanel>
        {backupStore && <MenuRow title="Bring back from the backup" onPress={transfers.restore} />}
        <MenuRow title="Bring back from an export" onPress={transfers.importAll} />
        <MenuRow title="Share raw data" onPress={() => run(() => dispatch(shareRawData()))} />
        <MenuRow title="Everything is back" onPress={dismiss} />
      </MenuPanel>
    </Callout>
  );
}
