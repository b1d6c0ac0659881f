import { useAction } from '../hooks/useAction';
import { useServices } from '../providers/ServicesProvider';

/** People rename a ZIP to pass a mail filter, and messaging apps change its type. */
const MIME_TYPES = ['*/*'];

/** Returns [pickBackup, isPicking]. onPicked(pickedFile) is not called if the user cancels. */
export function useBackupPicker(onPicked) {
  const { pickers } = useServices();
  return useAction(async () => {
    const pickedFile = await pickers.pickFile({ mimeTypes: MIME_TYPES });
    if (pickedFile !== null) {
      onPicked(pickedFile);
    }
  }, 'backup.errors.readFailed');
}
