import { useDispatch } from 'react-redux';
import ActionButton from '../components/ActionButton';
import EmptyNote from '../components/EmptyNote';
import Page from '../components/Page';
import { useTask } from '../hooks/useTask';
import { Refusal } from '../rules/refusal';
import { loadLogbook } from '../store/launchActions';
import { shareRawData } from '../store/shareActions';

const TEXTS = {
  failed: {
    title: "Your logbook couldn't be opened",
    message:
      "Nothing has been changed or deleted. Try again, or restart the phone. Don't uninstall Haulnote, as that erases the logbook.",
  },
  newer: {
    title: 'This logbook needs a newer Haulnote',
    message:
      'It was saved by a later version, and has been left as it is. Update the app to open it.',
  },
};

export default function RecoveryScreen({ status }) {
  const dispatch = useDispatch();
  const { run, busy } = useTask();

  async function tryAgain() {
    if ((await dispatch(loadLogbook())) !== 'ready') throw new Refusal("It still can't be opened.");
  }

  const footer = (
    <>
      <ActionButton
        title="Share raw data"
        icon="share-outline"
        look="outlined"
        onPress={() => run(() => dispatch(shareRawData()))}
      />
      <ActionButton title="Try again" busy={busy} onPress={() => run(tryAgain)} />
    </>
  );
  return (
    <Page title="Haulnote" footer={footer}>
      <EmptyNote icon="alert-circle-outline" tone="danger" {...TEXTS[status]} />
    </Page>
  );
}
