import { Platform } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { usePrompts } from '../hooks/usePrompts';
import { useServices } from '../hooks/useServices';
import { useTask } from '../hooks/useTask';
import { showMoment } from '../rules/moments';
import { selectIsPro, selectSettings } from '../store/selectors';
import { backUpNow } from '../store/transfer/backupActions';
import { selectBackupStatus, selectLastExportAt } from '../store/transfer/status';
import MenuPanel from './MenuPanel';
import MenuRow from './MenuRow';

const STATUS_TEXTS = {
  upToDate: 'Up to date',
  waiting: 'Waiting',
  running: 'Backing up…',
  failed: 'Waiting to try again',
  restoreFirst: 'Waiting for a restore',
};

const getStatusText = (status, lastBackupAt) =>
  status === 'upToDate' && !lastBackupAt ? 'Nothing to back up' : STATUS_TEXTS[status];

const PHONE_BACKUP = Platform.select({
  ios: "With iCloud Backup on, the iPhone's own backup also holds your records and files.",
  android:
    "Android's own cloud backup holds up to 25 MB of records, but no photos or signatures; a phone-to-phone transfer takes those too.",
});

export default function BackupPanel({ transfers }) {
  const dispatch = useDispatch();
  const { backupStore } = useServices();
  const { lastBackupAt } = useSelector(selectSettings);
  const lastExportAt = useSelector(selectLastExportAt);
  const status = useSelector(selectBackupStatus);
  const isPro = useSelector(selectIsPro);
  const { notify } = usePrompts();
  const { run } = useTask();
  const isTransferring = Boolean(transfers.underWay);
  const when = (moment) => (moment ? showMoment(moment) : 'Never');

  const cloud = backupStore
    ? [
        {
          label: 'Cloud backup',
          value: isPro ? getStatusText(status, lastBackupAt) : 'Part of Pro',
        },
        { label: 'Last backup', value: when(lastBackupAt) },
      ]
    : [{ label: 'Cloud backup', value: 'Not available in this version' }];

  const backUp = () =>
    run(async () => {
      await dispatch(backUpNow());
      notify({ message: 'Your logbook is backed up.' });
    });

  return (
    <MenuPanel
      title="Backup"
      facts={[...cloud, { label: 'Last export', value: when(lastExportAt) }]}
      note={PHONE_BACKUP}
    >
      {backupStore && <MenuRow icon="cloud-upload-outline" title="Back up now" onPress={backUp} />}
      {backupStore && (
        <MenuRow
          icon="cloud-download-outline"
          title="Restore backup"
          disabled={isTransferring}
          onPress={transfers.restore}
        />
      )}
      <MenuRow
        icon="share-outline"
        title="Export logbook"
        disabled={isTransferring}
        onPress={transfers.exportAll}
      />
      <MenuRow
        icon="download-outline"
        title="Import logbook"
        disabled={isTransferring}
        onPress={transfers.importAll}
      />
    </MenuPanel>
  );
}
