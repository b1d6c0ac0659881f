import { useDeferredValue, useMemo } from 'react';
import { describeResult } from '../../services/calculators/describeResult';
import { buildCalculationReport } from '../../services/reports/buildCalculationReport';
import { useI18n } from '../providers/ServicesProvider';
import { CalculationFooter } from './CalculationFooter';
import { LiveResultScreen } from './LiveResultScreen';
import { ChartList, FindingList, ResultDetails } from './ResultDetails';

/**
 * A calculator's whole screen: live result, findings, fields, details, formula, PDF and Save.
 *
 * @param {boolean} [props.hasChartsFirst] Shows the charts above the fields.
 */
export function CalculatorLayout({ calculator, form, title, actions, hasChartsFirst = false }) {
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
  // Charts and details render after the frame that answers a keystroke.
  const deferredView = useDeferredValue(view);
  const chartList = deferredView ? <ChartList charts={deferredView.charts} /> : null;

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
          {hasChartsFirst ? chartList : null}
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
      {hasChartsFirst ? null : chartList}
      {deferredView ? <ResultDetails view={deferredView} onApplyFix={applyChanges} /> : null}
    </LiveResultScreen>
  );
}
