import { StyleSheet, View } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { SPACING } from '../theme/metrics';
import { FieldMessage } from './FieldFrame';
import { FormField } from './FormField';

const MIN_NUMBER_FIELD_WIDTH = 132;
const LABEL_MARGINS = 46;

/** Splits fields into rows of one field, or of two adjacent fields that both fit half a row. */
function splitIntoRows(fields, fitsHalfRow) {
  const rows = [];
  for (const field of fields) {
    const lastRow = rows[rows.length - 1];
    if (lastRow?.length === 1 && fitsHalfRow(lastRow[0]) && fitsHalfRow(field)) {
      lastRow.push(field);
    } else {
      rows.push([field]);
    }
  }
  return rows;
}

function renderColumns(fields, renderField) {
  return (
    <View style={styles.row}>
      {fields.map((field) => (
        <View key={field.id} style={styles.column}>
          {renderField(field)}
        </View>
      ))}
    </View>
  );
}

/** Lays fields out in order, each with its error or hint below it. */
export function FieldGroup({ fields, actions }) {
  const { contentWidth, fontScale, getLongestWordWidth } = useLayout();
  const halfRowWidth = (contentWidth - SPACING.sm) / 2;

  function fitsHalfRow({ type, label, isFullWidth }) {
    return (
      type === 'number' &&
      !isFullWidth &&
      MIN_NUMBER_FIELD_WIDTH * fontScale <= halfRowWidth &&
      getLongestWordWidth([label], 'caption') + LABEL_MARGINS <= halfRowWidth
    );
  }

  return (
    <View style={styles.group}>
      {splitIntoRows(fields, fitsHalfRow).map((rowFields) => (
        <View key={rowFields[0].id}>
          {renderColumns(rowFields, (field) => (
            <FormField field={field} actions={actions} />
          ))}
          {rowFields.some((field) => field.error || field.hint)
            ? renderColumns(rowFields, (field) => <FieldMessage field={field} />)
            : null}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.md - 2 },
  row: { flexDirection: 'row', gap: SPACING.sm },
  column: { flex: 1, minWidth: 0 },
});
