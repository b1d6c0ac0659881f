import { StyleSheet } from 'react-native';
import { IconButton } from '../IconButton';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { useSelectionRequest } from '../providers/SelectionProvider';
import { useI18n } from '../providers/ServicesProvider';
import { SPACING } from '../theme/metrics';

/** Returns openPicker(route), whose selection becomes the value of field. */
export function useOpenPicker(field, actions) {
  const requestSelection = useSelectionRequest();
  return ({ name, params }) =>
    requestSelection(name, params, (selection) => actions.changeValue(field.id, selection));
}

/** A value chosen on another route, such as a module or a location. */
export function PickerField({ field, actions }) {
  const { t } = useI18n();
  const openPicker = useOpenPicker(field, actions);

  function getActionProps() {
    if (field.value !== null && field.isOptional) {
      return {
        icon: 'close',
        label: t('common.form.remove', { label: field.label }),
        onPress: () => actions.changeValue(field.id, null),
      };
    }
    const { shortcut } = field;
    return shortcut
      ? { icon: shortcut.icon, label: shortcut.label, onPress: () => openPicker(shortcut.route) }
      : null;
  }

  const actionProps = getActionProps();
  return (
    <ListCard>
      <ListRow
        icon={field.icon}
        tone={field.tone}
        title={field.title}
        subtitle={field.subtitle}
        onPress={() => openPicker(field.route)}
        action={
          actionProps ? <IconButton {...actionProps} size={22} style={styles.action} /> : null
        }
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({ action: { marginRight: SPACING.xs } });
