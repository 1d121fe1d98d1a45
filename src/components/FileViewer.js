import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { usePrompts } from '../hooks/usePrompts';
import { useTask } from '../hooks/useTask';
import { GROUPS, isPhoto, SOURCES } from '../rules/attachments';
import { showMoment } from '../rules/moments';
import { showMoney } from '../rules/money';
import { isSignedFor } from '../rules/evidence';
import { shareTripFile } from '../store/shareActions';
import ActionButton from './ActionButton';
import DocumentNote from './DocumentNote';
import MenuRow from './MenuRow';
import Overlay from './Overlay';
import Page from './Page';
import SideBySide from './SideBySide';
import Stepper from './Stepper';
import StoredImage from './StoredImage';
import Words from './Words';
import ZoomArea from './ZoomArea';

/** One of a group's `files`, full screen. `onShow` gets another file's id, or null to close. */
export default function FileViewer({ trip, files, file, onShow, onEditAmount, onDelete }) {
  const dispatch = useDispatch();
  const { confirm } = usePrompts();
  const { run } = useTask();
  const index = files.indexOf(file);
  const title = `${GROUPS[file.kind].label} · ${index + 1} of ${files.length}`;
  const close = () => onShow(null);

  const share = () =>
    run(() =>
      dispatch(
        shareTripFile(trip, {
          path: file.localPath,
          mime: file.mime,
          what: `${file.kind} ${index + 1}`,
        }),
      ),
    );

  async function remove() {
    const sure = await confirm({
      title: 'Delete this file?',
      message: isSignedFor(trip, file)
        ? 'It was signed for, so the trip and its PDF will say "Changed after signing".'
        : "This can't be undone.",
      action: 'Delete',
      danger: true,
    });
    if (sure) onDelete();
  }

  const footer = (
    <>
      <Stepper
        noun="file"
        atFirst={index === 0}
        atLast={index === files.length - 1}
        onStep={(step) => onShow(files[index + step].id)}
      >
        <Words look="note" style={styles.caption}>
          Added {showMoment(file.createdAt)}, {SOURCES[file.source]}
        </Words>
      </Stepper>
      {file.kind === 'receipt' && (
        <MenuRow
          icon="cash-outline"
          title="Amount"
          value={file.amount ? showMoney(file) : 'Add'}
          onPress={onEditAmount}
        />
      )}
      <SideBySide>
        <ActionButton
          title="Delete"
          icon="trash-outline"
          look="outlined"
          tone="danger"
          onPress={remove}
        />
        <ActionButton
          title={isPhoto(file) ? 'Share' : 'Open'}
          icon="share-outline"
          onPress={share}
        />
      </SideBySide>
    </>
  );

  return (
    <Overlay label={title} onClose={close}>
      <Page
        title={title}
        backIcon="close"
        backLabel="Dismiss"
        onBack={close}
        footer={footer}
        scrollsItself={isPhoto(file)}
      >
        {isPhoto(file) ? (
          <ZoomArea key={file.id}>
            <StoredImage path={file.localPath} label={`Photo ${index + 1}`} style={styles.photo} />
          </ZoomArea>
        ) : (
          <DocumentNote file={file} />
        )}
      </Page>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1 },
  caption: { textAlign: 'center' },
});
