import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { useI18n } from '../providers/ServicesProvider';
import { Text } from '../Text';
import { Sheet } from './Sheet';

/** Calls onClose with whether the user confirmed. */
export function ConfirmDialog({ title, message, confirmLabel, isDestructive = false, onClose }) {
  const { t } = useI18n();
  return (
    <Sheet title={title} onDismiss={() => onClose(false)}>
      <Text>{message}</Text>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('common.actions.cancel')}
          onPress={() => onClose(false)}
        />
        <Button
          variant={isDestructive ? 'destructive' : 'primary'}
          label={confirmLabel}
          onPress={() => onClose(true)}
        />
      </ButtonRow>
    </Sheet>
  );
}
