import { StyleSheet, View } from 'react-native';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { SPACING } from '../theme/metrics';

/** The title of a group of fields, with an optional action `{ icon, label, changes }`. */
export function HeadingField({ field: { label, action }, actions }) {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="button" style={styles.title}>
        {label}
      </Text>
      {action ? (
        <IconButton
          icon={action.icon}
          label={action.label}
          size={22}
          color="textSecondary"
          onPress={() => actions.applyChanges(action.changes)}
          style={styles.action}
        />
      ) : null}
    </View>
  );
}

export function ButtonField({ field, actions }) {
  return (
    <Button
      variant="secondary"
      isCompact
      icon={field.icon}
      label={field.label}
      onPress={() => actions.applyChanges(field.changes)}
    />
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', marginTop: SPACING.sm },
  title: { flex: 1, marginLeft: 2 },
  action: { marginVertical: -SPACING.md },
});
