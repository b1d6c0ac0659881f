import { BACKUP_MIME_TYPE } from '../../services/backup/backupFormat';
import { useAction } from '../hooks/useAction';
import { useServices } from '../providers/ServicesProvider';

/** Mail and messaging apps store a ZIP attachment under any of these types. */
const MIME_TYPES = [BACKUP_MIME_TYPE, 'application/x-zip-compressed', 'application/octet-stream'];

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
