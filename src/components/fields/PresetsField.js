import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '../Chip';
import { SPACING } from '../theme/metrics';

/** Shortcuts that each apply their changes to other fields. */
export function PresetsField({ field, actions }) {
  return (
    <View style={styles.container}>
      <ChipRow role="radiogroup" aria-label={field.label}>
        {field.options.map(({ label, changes, isSelected }) => (
          <Chip
            key={label}
            label={label}
            isSelected={isSelected}
            onPress={() => actions.applyChanges(changes)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ container: { marginVertical: -SPACING.xs } });
