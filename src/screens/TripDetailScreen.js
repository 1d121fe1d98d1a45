import { useState } from 'react';
import ActionButton from '../components/ActionButton';
import AttachmentTiles from '../components/AttachmentTiles';
import CloseTripSheet from '../components/CloseTripSheet';
import ExpenseTotals from '../components/ExpenseTotals';
import FactList from '../components/FactList';
import HandoverPanel from '../components/HandoverPanel';
import Page from '../components/Page';
import Panel from '../components/Panel';
import ProgressNote from '../components/ProgressNote';
import SwitchRow from '../components/SwitchRow';
import TripMenu from '../components/TripMenu';
import TripSummary from '../components/TripSummary';
import { useSharing } from '../hooks/useSharing';
import { useTrip } from '../hooks/useTrip';
import { filesIn } from '../rules/attachments';
import { ENDS } from '../rules/handover';
import { cargoFacts, isCompleted, paperworkFacts } from '../rules/trips';
import { shareTripPdf } from '../store/documentActions';

export default function TripDetailScreen({ navigation, route }) {
  const { tripId } = route.params;
  const trip = useTrip(tripId);
  const [closing, setClosing] = useState(false);
  const { share, receiptsSwitch, busy, progress } = useSharing();
  const sharePdf = () => share(shareTripPdf, { tripId });

  const footer = (
    <>
      {busy && <ProgressNote label="Building the PDF" percent={progress} />}
      {isCompleted(trip) ? (
        <ActionButton title="Share trip PDF" icon="share-outline" busy={busy} onPress={sharePdf} />
      ) : (
        <ActionButton title="Close trip" icon="flag-outline" onPress={() => setClosing(true)} />
      )}
    </>
  );

  return (
    <Page title="Trip" footer={footer}>
      <TripSummary trip={trip} />
      <Panel title="Cargo">
        <FactList facts={[...cargoFacts(trip), ...paperworkFacts(trip)]} />
      </Panel>
      <Panel title="Attachments">
        <AttachmentTiles
          trip={trip}
          onOpen={(kind) => navigation.navigate('Attachments', { tripId, kind })}
        />
        <ExpenseTotals trips={[trip]} />
        {filesIn(trip, 'receipt').length > 0 && (
          <SwitchRow hint="In the next trip PDF" {...receiptsSwitch} />
        )}
      </Panel>
      {Object.keys(ENDS).map((end) => (
        <HandoverPanel key={end} trip={trip} end={end} />
      ))}
      <TripMenu trip={trip} onShare={sharePdf} />
      {closing && <CloseTripSheet trip={trip} onClose={() => setClosing(false)} />}
    </Page>
  );
}
