import { IconButton } from '../IconButton';
import { useDialogs } from '../providers/DialogProvider';
import { useI18n } from '../providers/ServicesProvider';

/** The "i" of a field. Renders nothing for a field without a tooltip. */
export function TooltipButton({ field: { label, tooltip }, style }) {
  const { t } = useI18n();
  const { showInfo } = useDialogs();
  if (!tooltip) {
    return null;
  }
  return (
    <IconButton
      icon="information-outline"
      size={18}
      color="textSecondary"
      label={t('common.form.about', { label })}
      onPress={() => showInfo({ title: label, message: tooltip })}
      style={style}
    />
  );
}
