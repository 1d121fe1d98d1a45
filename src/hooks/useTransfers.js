import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { describeTransfer } from '../rules/transferSummary';
import { restoreBackup } from '../store/transfer/backupActions';
import { exportLogbook } from '../store/transfer/exportActions';
import { applyImport, cancelImport, inspectImport } from '../store/transfer/importActions';
import { useWorkInProgress } from './useFrame';
import { usePrompts } from './usePrompts';
import { useTask } from './useTask';

/** Restore, export and import. `underWay` is { label, percent } while one of them runs. */
export function useTransfers() {
  const dispatch = useDispatch();
  const { confirm } = usePrompts();
  const { run, busy, progress } = useTask();
  const [label, setLabel] = useState(null);
  useWorkInProgress(busy);

  const start = (doing, job) => () =>
    run((onProgress) => {
      setLabel(doing);
      return job({ onProgress });
    });

  function report(title, summary) {
    confirm({ title, message: describeTransfer(summary).text, action: 'Done', keep: null });
  }

  return {
    underWay: busy && { label, percent: progress },
    exportAll: start('Exporting', (options) => dispatch(exportLogbook(options))),
    restore: start('Restoring', async (options) =>
      report('Backup restored', await dispatch(restoreBackup(options))),
    ),
    importAll: start('Importing', async (options) => {
      const inspected = await dispatch(inspectImport(options));
      if (!inspected) return;
      const { text, isEmpty } = describeTransfer(inspected.summary);
      const message = `${text}\n\nNothing on this phone is deleted.`;
      try {
        if (isEmpty) {
          report('Nothing to import', inspected.summary);
        } else if (await confirm({ title: 'Import this logbook?', message, action: 'Import' })) {
          report('Logbook imported', await dispatch(applyImport(inspected, options)));
        }
      } finally {
        // Retry opens the picker again, so its cached copy is deleted after a failure too.
        await dispatch(cancelImport(inspected));
      }
    }),
  };
}
