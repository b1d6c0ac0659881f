import { useMemo, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { describeResult } from '../../services/calculators/describeResult';
import { buildCalculationReport } from '../../services/reports/buildCalculationReport';
import { ChartCard } from '../charts/ChartCard';
import { FieldList } from '../fields/FieldList';
import { useI18n } from '../providers/ServicesProvider';
import { FindingBanner } from '../results/FindingBanner';
import { ResultCard } from '../results/ResultCard';
import { ValueList } from '../results/ValueList';
import { Screen } from '../Screen';
import { SectionTitle } from '../SectionTitle';
import { CalculationFooter } from './CalculationFooter';
import { CompactResultBar } from './CompactResultBar';
import { FormulaCard } from './FormulaCard';
import { InvalidInputCard } from './InvalidInputCard';
import { NextToolList } from './NextToolList';
import { SettlingView } from './SettlingView';
import { useResultFeedback } from './useResultFeedback';

// Beyond this scroll offset the large figure is cut off.
const COMPACT_BAR_SCROLL_OFFSET = 44;
const DEFAULT_RESULT_CARD_HEIGHT = 200;

/**
 * A calculator's whole screen: live result, findings, fields, details, formula, PDF and Save.
 *
 * @param {boolean} [props.hasChartsFirst] Shows the charts above the fields.
 */
export function CalculatorLayout({ calculator, form, title, actions, hasChartsFirst = false }) {
  const i18n = useI18n();
  const scrollRef = useRef(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const [resultCardHeight, setResultCardHeight] = useState(DEFAULT_RESULT_CARD_HEIGHT);
  const { inputs, isValid } = form;
  const result = useMemo(
    () => (isValid ? calculator.calculateResult(inputs) : null),
    [calculator, inputs, isValid],
  );
  const view = useMemo(
    () => (result ? describeResult(calculator, inputs, result, i18n) : null),
    [calculator, inputs, result, i18n],
  );
  const invalidField = form.fields.find((field) => field.error);
  const errorText = invalidField ? `${invalidField.label}: ${invalidField.error}` : null;
  useResultFeedback(view, errorText);

  function scrollToResult() {
    Keyboard.dismiss();
    scrollRef.current?.scrollTo({ y: 0 });
  }

  function renderFindings(severities) {
    return view?.findings
      .filter((finding) => severities.includes(finding.severity))
      .map((finding, index) => (
        <FindingBanner key={index} finding={finding} onApplyFix={form.actions.applyChanges} />
      ));
  }

  const chartCards = view?.charts.map((chart) => <ChartCard key={chart.title} chart={chart} />);

  return (
    <Screen
      title={title}
      actions={actions}
      helpTopicId={calculator.id}
      scrollRef={scrollRef}
      onScroll={({ nativeEvent }) =>
        setIsScrolled(nativeEvent.contentOffset.y > COMPACT_BAR_SCROLL_OFFSET)
      }
      overlay={
        isScrolled ? (
          <CompactResultBar view={view} errorText={errorText} onPress={scrollToResult} />
        ) : null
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
      <SettlingView activityKey={inputs}>
        {view ? (
          <View
            onLayout={({ nativeEvent }) =>
              setResultCardHeight(nativeEvent.layout.height || resultCardHeight)
            }
          >
            <ResultCard {...view} />
          </View>
        ) : (
          <InvalidInputCard
            field={invalidField}
            actions={form.actions}
            errorText={errorText}
            minHeight={resultCardHeight}
          />
        )}
        {renderFindings(['fail', 'warning'])}
        {hasChartsFirst ? chartCards : null}
      </SettlingView>
      <FieldList form={form} />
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
    </Screen>
  );
}
