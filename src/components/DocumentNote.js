import { useFileUri } from '../hooks/useFileUri';
import EmptyNote from './EmptyNote';

/** What the viewer shows for a file that is no photo. */
export default function DocumentNote({ file }) {
  const missing = useFileUri(file.localPath) === null;
  return (
    <EmptyNote
      icon={missing ? 'help-circle-outline' : 'document-outline'}
      tone="plain"
      title={file.name ?? 'Document'}
      message={
        missing
          ? 'This file is missing from the phone. A restore or an import can bring it back.'
          : 'Tap Open, and choose the app to read it in.'
      }
    />
  );
}
