import { FieldGroup } from '../../components/fields/FieldGroup';
import { Grid } from '../../components/Grid';
import { useLayout } from '../../components/hooks/useLayout';
import { StatusBadge } from '../../components/StatusBadge';
import { ExpectedValue } from './ExpectedValue';
import { SectionHeader } from './SectionHeader';
import { TestFindings } from './TestFindings';

const MIN_COLUMN_WIDTH = 132;

/** One test of describeTests: its fields, its expected value and the cause of a deviation. */
export function TestSection({ test, fields, actions }) {
  const { fontScale } = useLayout();
  const badgeLabel = [test.statusLabel, test.deviationText].filter(Boolean).join(' · ');
  return (
    <>
      <SectionHeader title={test.title}>
        {test.isMeasured ? <StatusBadge status={test.status} label={badgeLabel} /> : null}
      </SectionHeader>
      <Grid
        maxColumnCount={fields.length === 1 ? 2 : 1}
        minColumnWidth={MIN_COLUMN_WIDTH * fontScale}
        shouldFillLastRow
      >
        <FieldGroup fields={fields} actions={actions} />
        {test.expectedText ? <ExpectedValue test={test} /> : null}
      </Grid>
      <TestFindings findings={test.findings} />
    </>
  );
}
