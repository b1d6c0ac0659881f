import { Button } from '../../components/Button';
import { useI18n } from '../../components/providers/ServicesProvider';
import { getInverterName } from '../../services/projects/text/describeParts';
import { useInverterActions } from '../Project/useInverterActions';

export function RemoveInverterButton({ projectId, context: { system, inverter }, onRemoved }) {
  const i18n = useI18n();
  const { removeInverter } = useInverterActions(projectId, inverter.id);
  const name = getInverterName(system, inverter, i18n);
  return (
    <Button
      variant="destructive"
      icon="trash-can-outline"
      label={i18n.t('common.form.remove', { label: name })}
      onPress={() => removeInverter(name, onRemoved)}
    />
  );
}
