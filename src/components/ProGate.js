import { useSelector } from 'react-redux';
import { usePrompts } from '../hooks/usePrompts';
import { FEATURES } from '../rules/tiers';
import { selectIsPro } from '../store/selectors';
import ActionButton from './ActionButton';
import EmptyNote from './EmptyNote';
import Panel from './Panel';

/** Its children with Pro, and otherwise a locked card that opens the Pro sheet. */
export default function ProGate({ feature, title, children }) {
  const { offerPro } = usePrompts();
  if (useSelector(selectIsPro)) return children;
  const { reason } = FEATURES[feature];
  return (
    <Panel>
      <EmptyNote icon="lock-closed-outline" tone="plain" title={title} message={reason}>
        <ActionButton title="See Haulnote Pro" look="outlined" onPress={() => offerPro(reason)} />
      </EmptyNote>
    </Panel>
  );
}
