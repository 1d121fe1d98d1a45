import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useOpenScreen } from '../hooks/useOpenScreen';
import { usePrompts } from '../hooks/usePrompts';
import { summarizeCondition } from '../rules/condition';
import { choiceField, optionsOf } from '../rules/fields';
import { ENDS, UNSIGNED_REASONS } from '../rules/handover';
import { showMoment } from '../rules/moments';
import { changesSinceSigning } from '../rules/signedFacts';
import { recordUnsigned } from '../store/handoverActions';
import ChangesAfterSigning from './ChangesAfterSigning';
import FormSheet from './FormSheet';
import MenuRow from './MenuRow';
import Panel from './Panel';
import RowList from './RowList';
import SignatureCard from './SignatureCard';

const SIGNING = { loading: "Sender's signature", delivery: 'Capture signature' };
const reasonField = choiceField({
  name: 'reason',
  label: 'Reason',
  options: optionsOf(UNSIGNED_REASONS),
});

function describeReplacement(trip, end) {
  const { signerName, signedAt, reservations } = trip.handover[end].signature;
  const hasChanges = changesSinceSigning(trip, end).length > 0;
  return [
    `${signerName} signed on ${showMoment(signedAt)}. That signature is deleted when a new one is saved.`,
    hasChanges && 'So is the list of changes made after it.',
    reservations && 'Its reservations are filled in for the new signer.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** One end of the trip: its condition, and its signature or the reason for none. */
export default function HandoverPanel({ trip, end }) {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { confirm } = usePrompts();
  const openPad = useOpenScreen('Signature', 'signature');
  const [explaining, setExplaining] = useState(false);
  const { signature, unsigned } = trip.handover[end];
  const { lines, warningLines } = summarizeCondition(trip, end);
  const hasWarning = warningLines.length > 0;
  const place = { tripId: trip.id, end };

  async function sign() {
    const sure =
      !signature ||
      (await confirm({
        title: 'Replace the signature?',
        message: describeReplacement(trip, end),
        action: 'Replace',
      }));
    if (sure) openPad(place);
  }

  return (
    <Panel title={ENDS[end].label} role="group" aria-label={`Handover at ${end}`} flush>
      {signature && <SignatureCard trip={trip} end={end} />}
      <ChangesAfterSigning trip={trip} end={end} />
      <RowList>
        <MenuRow
          icon={hasWarning ? 'warning-outline' : 'clipboard-outline'}
          tone={hasWarning ? 'warning' : undefined}
          title={ENDS[end].title}
          hint={lines.join('\n')}
          onPress={() => navigation.navigate('Condition', place)}
        />
        <MenuRow
          icon="pencil"
          title={SIGNING[end]}
          value={signature ? 'Replace' : undefined}
          onPress={sign}
        />
        {!signature && (
          <MenuRow
            icon="remove-circle-outline"
            title="No signature"
            value={unsigned ? reasonField.show(unsigned.reason) : 'Say why'}
            onPress={() => setExplaining(true)}
          />
        )}
      </RowList>
      {explaining && (
        <FormSheet
          title={`No signature at ${end}`}
          fields={[reasonField]}
          record={unsigned ?? {}}
          onSave={({ reason }) => dispatch(recordUnsigned(trip.id, end, reason))}
          onClose={() => setExplaining(false)}
        />
      )}
    </Panel>
  );
}
