import { useEffect, useRef, useState } from 'react';
import { useAction } from '../../components/hooks/useAction';
import { useAnnouncement } from '../../components/hooks/useAnnouncement';
import { useI18n, useServices, useStores } from '../../components/providers/ServicesProvider';
import { useToast } from '../../components/providers/ToastProvider';
import { importEquipmentFile } from '../../services/equipment/import/importEquipmentFile';
import { AppError } from '../../services/errors/AppError';
import { getErrorMessage } from '../../services/errors/getErrorMessage';
import { discardFile } from '../../services/storage/storedFiles';

/** PAN and OND files have no registered MIME type, so a narrower filter would hide them. */
const MIME_TYPES = ['*/*'];
const PROGRESS_STEP_COUNT = 50;

/**
 * Picks and imports a file. Closing the screen cancels a running import.
 *
 * @param {(draft: object) => void} onDraft Receives the content of a PVsyst file.
 */
export function useEquipmentImport(onDraft) {
  const i18n = useI18n();
  const { t, formatNumber } = i18n;
  const services = useServices();
  const stores = useStores();
  const showToast = useToast();
  const abortControllerRef = useRef(null);
  const [fileName, setFileName] = useState(null);
  const [progress, setProgress] = useState(0);
  const [rejectionMessage, setRejectionMessage] = useState(null);

  useAnnouncement(rejectionMessage);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function reportResult({ draft, list }) {
    if (draft) {
      onDraft(draft);
      return;
    }
    services.haptics.playLightImpact();
    showToast(
      t('equipment.import.done', { count: list.entryCount, number: formatNumber(list.entryCount) }),
    );
  }

  const [importFile, isImporting] = useAction(async (pickedFile) => {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const onProgress = (fraction) =>
      setProgress(Math.floor(fraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT);
    setFileName(pickedFile.name);
    setProgress(0);
    setRejectionMessage(null);
    try {
      reportResult(
        await importEquipmentFile({ services, stores }, pickedFile, { onProgress, signal }),
      );
    } catch (error) {
      if (error instanceof AppError) {
        setRejectionMessage(getErrorMessage(error, i18n));
      } else if (!signal.aborted) {
        // A write failed. Retry needs the picked file.
        throw error;
      }
    }
    await discardFile(services.files, pickedFile.uri);
  }, 'common.errors.saveFailed');

  const [pickFile] = useAction(async () => {
    const pickedFile = await services.pickers.pickFile({ mimeTypes: MIME_TYPES });
    if (pickedFile) {
      await importFile(pickedFile);
    }
  }, 'equipment.errors.unreadableFile');

  return {
    pickFile,
    cancelImport: () => abortControllerRef.current?.abort(),
    dismissRejection: () => setRejectionMessage(null),
    isImporting,
    fileName,
    progress,
    rejectionMessage,
  };
}
