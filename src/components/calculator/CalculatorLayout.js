import { useMemo } from 'react';
import { describeResult } from '../../services/calculators/describeResult';
import { buildCalculationReport } from '../../services/reports/buildCalculationReport';
import { ChartCard } from '../charts/ChartCard';
import { useI18n } from '../providers/ServicesProvider';
import { FindingBanner } from '../results/FindingBanner';
import { ValueList } from '../results/ValueList';
import { SectionTitle } from '../SectionTitle';
import { CalculationFooter } from './CalculationFooter';
import { FormulaCard } from './FormulaCard';
import { LiveResultScreen } from './LiveResultScreen';
import { NextToolList } from './NextToolList';

/**
 * A calculator's whole screen: live result, findings, fields, details, formula, PDF and Save.
 *
 * @param {boolean} [props.hasChartsFirst] Shows the charts above the fields.
 */
export function CalculatorLayout({ calculator, form, title, actions, hasChartsFirst = false }) {
  const i18n = useI18n();
  const { inputs, isValid } = form;
  const result = useMemo(
    () => (isValid ? calculator.calculateResult(inputs) : null),
    [calculator, inputs, isValid],
  );
  const view = useMemo(
    () => (result ? describeResult(calculator, inputs, result, i18n) : null),
    [calculator, inputs, result, i18n],
  );

  function renderFindings(severities) {
    return view?.findings
      .filter((finding) => severities.includes(finding.severity))
      .map((finding, index) => (
        <FindingBanner key={index} finding={finding} onApplyFix={form.actions.applyChanges} />
      ));
  }

  const chartCards = view?.charts.map((chart) => <ChartCard key={chart.title} chart={chart} />);

  return (
    <LiveResultScreen
      title={title}
      actions={actions}
      helpTopicId={calculator.id}
      form={form}
      view={view}
      resultDetails={
        <>
          {renderFindings(['fail', 'warning'])}
          {hasChartsFirst ? chartCards : null}
        </>
      }
      footer={
        <CalculationFooter
          toolId={calculator.id}
          inputs={inputs}
          result={result}
          buildReport={(calculation) => buildCalculationReport(calculator, calculation, i18n)}
        />
      }
    >
      {hasChartsFirst ? null : chartCards}
      {view?.detailRows.length > 0 ? (
        <>
          <SectionTitle>{i18n.t('common.calculator.details')}</SectionTitle>
          <ValueList rows={view.detailRows} />
        </>
      ) : null}
      {view?.formulaSteps.length > 0 ? <FormulaCard steps={view.formulaSteps} /> : null}
      {view?.nextTools.length > 0 ? <NextToolList nextTools={view.nextTools} /> : null}
      {renderFindings(['info'])}
    </LiveResultScreen>
  );
}
