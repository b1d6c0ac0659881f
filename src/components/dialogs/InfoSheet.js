import { Button } from '../Button';
import { useI18n } from '../providers/ServicesProvider';
import { Text } from '../Text';
import { Sheet } from './Sheet';

export function InfoSheet({ title, message, onClose }) {
  const { t } = useI18n();
  return (
    <Sheet title={title} onDismiss={onClose}>
      <Text>{message}</Text>
      <Button variant="secondary" label={t('common.actions.gotIt')} onPress={onClose} />
    </Sheet>
  );
}
