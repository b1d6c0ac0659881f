import { IconButton } from '../../components/IconButton';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useSelectionRequest } from '../../components/providers/SelectionProvider';
import { useI18n } from '../../components/providers/ServicesProvider';
import { describeModuleInputs } from '../../services/calculators/optimizer/optimizerModuleForm';

/** Opens the module form. moduleInputs is null until the user has completed it. */
export function ModuleCheckRow({ moduleInputs, onChange }) {
  const i18n = useI18n();
  const { t } = i18n;
  const requestSelection = useSelectionRequest();
  const texts = moduleInputs
    ? describeModuleInputs(moduleInputs, i18n)
    : { title: t('optimizer.module.check'), subtitle: t('optimizer.module.quantities') };
  return (
    <ListCard>
      <ListRow
        icon="solar-panel"
        tone="electrical"
        {...texts}
        onPress={() => requestSelection('OptimizerModule', { inputs: moduleInputs }, onChange)}
        action={
          moduleInputs ? (
            <IconButton
              icon="close"
              size={22}
              label={t('common.form.remove', { label: t('catalog.kinds.module') })}
              onPress={() => onChange(null)}
            />
          ) : null
        }
      />
    </ListCard>
  );
}
