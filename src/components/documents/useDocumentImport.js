import { IMPORT_MIME_TYPES, importDocument } from '../../services/documents/importDocument';
import { useAction } from '../hooks/useAction';
import { useI18n, useServices, useStores } from '../providers/ServicesProvider';
import { useToast } from '../providers/ToastProvider';

/**
 * Returns importDocument() and importPhoto(), which add the file that the user picks to the library.
 *
 * @param {(userDocument: object) => void} [onImported]
 */
export function useDocumentImport(onImported) {
  const { t } = useI18n();
  const services = useServices();
  const stores = useStores();
  const showToast = useToast();
  const { pickers, haptics } = services;

  const [importFile, isImporting] = useAction(async (pickFile) => {
    const pickedFile = await pickFile();
    if (pickedFile !== null) {
      const userDocument = await importDocument({ services, stores }, pickedFile);
      haptics.playLightImpact();
      showToast(t('documents.imported'));
      onImported?.(userDocument);
    }
  }, 'documents.errors.importFailed');

  return {
    importDocument: () => importFile(() => pickers.pickFile({ mimeTypes: IMPORT_MIME_TYPES })),
    importPhoto: () => importFile(() => pickers.pickImage()),
    isImporting,
  };
}
