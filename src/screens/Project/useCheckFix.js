import { useAction } from '../../components/hooks/useAction';
import { useUndoToast } from '../../components/hooks/useUndoToast';
import { useI18n, useStores } from '../../components/providers/ServicesProvider';
import { useToast } from '../../components/providers/ToastProvider';
import { applyFix } from '../../services/projects/applyFix';
import { replaceSystem } from '../../services/projects/projectActions';

/** Returns saveFix(fix), which stores the fixed system and offers Undo. */
export function useCheckFix({ id: projectId, system }) {
  const { t } = useI18n();
  const stores = useStores();
  const showToast = useToast();
  const showUndoToast = useUndoToast();

  const [saveChange] = useAction(async (change, onSaved) => {
    if (await replaceSystem(stores, projectId, change)) {
      onSaved?.();
    } else {
      showToast(t('projects.fixes.outdated'));
    }
  }, 'common.errors.saveFailed');

  return function saveFix(fix) {
    const fixedSystem = applyFix(system, fix);
    const undoFix = () => saveChange({ from: fixedSystem, to: system });
    return saveChange({ from: system, to: fixedSystem }, () =>
      showUndoToast(t('projects.fixes.applied'), undoFix),
    );
  };
}
