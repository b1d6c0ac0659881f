import { memo } from 'react';
import { IconButton } from '../IconButton';
import { useDialogs } from '../providers/DialogProvider';
import { useI18n } from '../providers/ServicesProvider';

const InfoButton = memo(function InfoButton({ label, tooltip, style }) {
  const { t } = useI18n();
  const { showInfo } = useDialogs();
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
});

/** The "i" of a field. Renders nothing for a field without a tooltip. */
export function TooltipButton({ field: { label, tooltip }, style }) {
  return tooltip ? <InfoButton label={label} tooltip={tooltip} style={style} /> : null;
}
