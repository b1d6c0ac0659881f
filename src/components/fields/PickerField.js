import { StyleSheet, View } from 'react-native';
import { IconButton } from '../IconButton';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { useSelectionRequest } from '../providers/SelectionProvider';
import { useI18n } from '../providers/ServicesProvider';
import { SPACING } from '../theme/metrics';
import { FieldMessage } from './FieldFrame';

/** A value chosen on another route, such as a module or a location. */
export function PickerField({ field, actions }) {
  const { t } = useI18n();
  const requestSelection = useSelectionRequest();

  function openPicker({ name, params }) {
    requestSelection(name, params, (selection) => actions.changeValue(field.id, selection));
  }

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
    <View>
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
      <FieldMessage field={field} />
    </View>
  );
}

const styles = StyleSheet.create({ action: { marginRight: SPACING.xs } });
