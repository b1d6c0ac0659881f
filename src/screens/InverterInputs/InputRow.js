import { useOpenRoute } from '../../components/hooks/useOpenRoute';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useI18n } from '../../components/providers/ServicesProvider';
import { StatusBadge } from '../../components/StatusBadge';
import { joinParts } from '../../services/i18n/joinParts';
import { checkInput } from '../../services/projects/checkSystem';
import { summarizeChecks } from '../../services/projects/text/describeFindings';
import {
  describeRoofFaces,
  describeStrings,
  getInputName,
} from '../../services/projects/text/describeParts';

export function InputRow({ projectId, context, onRemove }) {
  const i18n = useI18n();
  const { t } = i18n;
  const openRoute = useOpenRoute();
  const { inverter, input } = context;
  const name = getInputName(inverter, input, i18n);
  const { status, statusLabel } = summarizeChecks(checkInput(context), i18n);
  const removeButton = (
    <IconButton
      icon="trash-can-outline"
      size={22}
      color="textSecondary"
      label={t('common.form.remove', { label: name })}
      onPress={() => onRemove(input.id, name)}
    />
  );
  return (
    <ListRow
      icon="solar-panel"
      tone="solar"
      title={name}
      subtitle={`${describeStrings(inverter, [input], i18n)}\n${joinParts([input.module.model, describeRoofFaces(input, i18n)])}`}
      trailing={<StatusBadge status={status} label={statusLabel} />}
      isTrailingBelow
      action={inverter.inputs.length > 1 ? removeButton : null}
      onPress={() =>
        openRoute('SystemEditor', {
          projectId,
          editorId: 'input',
          inverterId: inverter.id,
          inputId: input.id,
        })
      }
    />
  );
}
