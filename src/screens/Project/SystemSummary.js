import { useMemo } from 'react';
import { useResultFeedback } from '../../components/calculator/useResultFeedback';
import { useI18n } from '../../components/providers/ServicesProvider';
import { ResultCard } from '../../components/results/ResultCard';
import { estimateProjectYield } from '../../services/projects/estimateProjectYield';
import { UNKNOWN_VALUE_PARTS } from '../../services/projects/text/describeCheck';
import { summarizeChecks } from '../../services/projects/text/describeFindings';

/** Five digits would not fit the three columns of the card. */
const MIN_KWH_SHOWN_AS_MWH = 10000;

export function SystemSummary({ project, result }) {
  const i18n = useI18n();
  const { t } = i18n;
  const annualKwh = useMemo(() => estimateProjectYield(project)?.annualKwh ?? null, [project]);
  const createRow = (labelKey, value, unit, options) => ({
    label: t(labelKey),
    ...(value === null ? UNKNOWN_VALUE_PARTS : i18n.formatQuantityParts(value, unit, options)),
  });
  const view = {
    ...summarizeChecks(result.checks, i18n),
    primaryRow: {
      ...createRow('projects.summary.arrayPower', result.arrayKwp, 'kWp'),
      unit: 'kWp',
      isLabelHidden: true,
    },
    statRows: [
      createRow('projects.summary.ratio', result.dcAcRatio, '', { minDecimals: 2 }),
      annualKwh >= MIN_KWH_SHOWN_AS_MWH
        ? createRow('projects.summary.yield', annualKwh / 1000, 'MWh', { decimals: 1 })
        : createRow('projects.summary.yield', annualKwh, 'kWh', { decimals: 0 }),
      {
        label: t('projects.summary.checks'),
        value: t('projects.summary.passed', {
          okCount: result.counts.ok,
          totalCount: result.checks.length,
        }),
      },
    ],
  };
  useResultFeedback(view, null);
  return <ResultCard {...view} />;
}
