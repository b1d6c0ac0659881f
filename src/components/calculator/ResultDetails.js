import { useI18n } from '../providers/ServicesProvider';
import { FindingBanner } from '../results/FindingBanner';
import { ValueList } from '../results/ValueList';
import { SectionTitle } from '../SectionTitle';
import { FormulaCard } from './FormulaCard';
import { NextToolList } from './NextToolList';

export function FindingList({ findings, severities, onApplyFix }) {
  return findings
    .filter((finding) => severities.includes(finding.severity))
    .map((finding, index) => (
      <FindingBanner key={index} finding={finding} onApplyFix={onApplyFix} />
    ));
}

/** The parts of a described result that follow the fields. */
export function ResultDetails({ view, onApplyFix }) {
  const { t } = useI18n();
  return (
    <>
      {view.detailRows.length > 0 ? (
        <>
          <SectionTitle>{t('common.calculator.details')}</SectionTitle>
          <ValueList rows={view.detailRows} />
        </>
      ) : null}
      {view.formulaSteps.length > 0 ? <FormulaCard steps={view.formulaSteps} /> : null}
      {view.nextTools.length > 0 ? <NextToolList nextTools={view.nextTools} /> : null}
      <FindingList findings={view.findings} severities={['info']} onApplyFix={onApplyFix} />
    </>
  );
}
