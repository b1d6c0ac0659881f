import { useMemo } from 'react';
import { describeResult } from '../../services/calculators/describeResult';
import { buildCalculationReport } from '../../services/reports/buildCalculationReport';
import { ChartCard } from '../charts/ChartCard';
import { Deferred } from '../Deferred';
import { useStableCallback } from '../hooks/useStableCallback';
import { useI18n } from '../providers/ServicesProvider';
import { CalculationFooter } from './CalculationFooter';
import { LiveResultScreen } from './LiveResultScreen';
import { FindingList, ResultDetails } from './ResultDetails';

/**
 * A calculator's whole screen: live result, findings, fields, details, formula, PDF and Save.
 *
 * @param {{ icon: string, label: string, onPress: Function }} props.headerAction
 * @param {boolean} [props.hasChartsFirst] Shows the charts above the fields.
 */
export function CalculatorLayout({
  calculator,
  form,
  title,
  headerAction,
  hasChartsFirst = false,
}) {
  const i18n = useI18n();
  const { inputs, isValid } = form;
  const { applyChanges } = form.actions;
  const result = useMemo(
    () => (isValid ? calculator.calculateResult(inputs) : null),
    [calculator, inputs, isValid],
  );
  const view = useMemo(
    () => (result ? describeResult(calculator, inputs, result, i18n) : null),
    [calculator, inputs, result, i18n],
  );
  const { icon, label } = headerAction;
  const onPress = useStableCallback(headerAction.onPress);
  const actions = useMemo(() => [{ icon, label, onPress }], [icon, label, onPress]);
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
          {view ? (
            <FindingList
              findings={view.findings}
              severities={['fail', 'warning']}
              onApplyFix={applyChanges}
            />
          ) : null}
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
      <Deferred>
        {hasChartsFirst ? null : chartCards}
        {view ? <ResultDetails view={view} onApplyFix={applyChanges} /> : null}
      </Deferred>
    </LiveResultScreen>
  );
}
