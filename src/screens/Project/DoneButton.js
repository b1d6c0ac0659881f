import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { useI18n } from '../../components/providers/ServicesProvider';

/** Closes an editor that saves itself: the same as Back, within reach of the thumb. */
export function DoneButton() {
  const { t } = useI18n();
  const navigation = useNavigation();
  return (
    <Button
      label={t('common.actions.done')}
      onPress={() => (navigation.isFocused() ? navigation.goBack() : undefined)}
    />
  );
}
