import { IconButton } from '../../components/IconButton';
import { useI18n } from '../../components/providers/ServicesProvider';

export function DocumentMenuButton({ userDocument, onShowMenu }) {
  const { t } = useI18n();
  return (
    <IconButton
      icon="dots-vertical"
      size={22}
      color="textSecondary"
      label={t('common.actions.actionsFor', { name: userDocument.title })}
      onPress={() => onShowMenu(userDocument)}
    />
  );
}
