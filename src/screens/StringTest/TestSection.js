import { FieldGroup } from '../../components/fields/FieldGroup';
import { Grid } from '../../components/Grid';
import { useLayout } from '../../components/hooks/useLayout';
import { StatusBadge } from '../../components/StatusBadge';
import { ExpectedValue } from './ExpectedValue';
import { memoizeByContent } from './memoizeByContent';
import { SectionHeader } from './SectionHeader';
import { TestFindings } from './TestFindings';

const MIN_COLUMN_WIDTH = 132;

/** One test of describeTests: its fields, its expected value and the cause of a deviation. */
export const TestSection = memoizeByContent(function TestSection({ test, fields, actions }) {
  const { fontScale } = useLayout();
  const fieldGroup = <FieldGroup fields={fields} actions={actions} />;
  const expectedValue = test.expectedText ? <ExpectedValue test={test} /> : null;
  return (
    <>
      <SectionHeader title={test.title}>
        {test.isMeasured ? <StatusBadge status={test.status} label={test.statusLabel} /> : null}
      </SectionHeader>
      {fields.length === 1 ? (
        <Grid maxColumnCount={2} minColumnWidth={MIN_COLUMN_WIDTH * fontScale} shouldFillLastRow>
          {fieldGroup}
          {expectedValue}
        </Grid>
      ) : (
        <>
          {expectedValue}
          {fieldGroup}
        </>
      )}
      <TestFindings findings={test.findings} />
    </>
  );
});
