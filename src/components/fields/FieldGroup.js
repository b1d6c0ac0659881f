import { StyleSheet, View } from 'react-native';
import { Grid } from '../Grid';
import { useLayout } from '../hooks/useLayout';
import { SPACING } from '../theme/metrics';
import { FormField } from './FormField';

const MIN_NUMBER_FIELD_WIDTH = 132;
const LABEL_MARGINS = 46;

function isGridField(field) {
  return field.type === 'number' && !field.isFullWidth;
}

/** Splits fields into runs of adjacent number fields, and runs of one other field. */
function splitIntoRuns(fields) {
  const runs = [];
  for (const field of fields) {
    const lastRun = runs[runs.length - 1];
    if (lastRun && isGridField(lastRun[0]) && isGridField(field)) {
      lastRun.push(field);
    } else {
      runs.push([field]);
    }
  }
  return runs;
}

/** Lays fields out in order, with adjacent number fields in two columns where their labels fit. */
export function FieldGroup({ fields, actions }) {
  const { fontScale, getLongestWordWidth } = useLayout();

  function renderRun(run) {
    const elements = run.map((field) => (
      <FormField key={field.id} field={field} actions={actions} />
    ));
    if (!isGridField(run[0])) {
      return elements[0];
    }
    const labelWidth = getLongestWordWidth(
      run.map((field) => field.label),
      'caption',
    );
    return (
      <Grid
        key={run[0].id}
        maxColumnCount={2}
        minColumnWidth={Math.max(MIN_NUMBER_FIELD_WIDTH * fontScale, labelWidth + LABEL_MARGINS)}
        shouldFillLastRow
      >
        {elements}
      </Grid>
    );
  }

  return <View style={styles.group}>{splitIntoRuns(fields).map(renderRun)}</View>;
}

const styles = StyleSheet.create({ group: { gap: SPACING.md } });
