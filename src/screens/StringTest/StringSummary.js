import { useI18n } from '../../components/providers/ServicesProvider';
import { ResultCard } from '../../components/results/ResultCard';
import { drawStringReading } from '../../services/drawings/drawStringReading';
import { countStatuses } from '../../services/projects/checkSystem';
import { describeTestedString } from '../../services/testRecords/describeTestedString';
import { describeTestStatus, NO_VALUE } from '../../services/testRecords/describeTests';

function getPicture({ string, tests: { voc } }, { t, formatNumber }) {
  const unitCount = string.optimizerCount ?? string.input.moduleCount;
  const voltageRatio = voc.deviationPercent === null ? null : 1 + voc.deviationPercent / 100;
  const measured =
    voltageRatio === null ? NO_VALUE : formatNumber(voltageRatio * unitCount, { decimals: 1 });
  const descriptionKey =
    string.optimizerCount === null ? 'testRecord.picture.modules' : 'testRecord.picture.optimizers';
  return {
    description: t(descriptionKey, { measured, total: unitCount }),
    draw: (frame) => drawStringReading({ ...frame, unitCount, voltageRatio, status: voc.status }),
  };
}

/** The progress of one string, and its Voc drawn as the modules that it accounts for. */
export function StringSummary({ entry }) {
  const i18n = useI18n();
  const tests = Object.values(entry.tests);
  const picture = getPicture(entry, i18n);
  return (
    <ResultCard
      primaryRow={{
        label: describeTestedString(entry.string, i18n).subtitle,
        value: i18n.formatNumber(countStatuses(tests).ok),
        unit: i18n.t('testRecord.summary.ofTests', { total: tests.length }),
        note: picture.description,
      }}
      status={entry.status}
      statusLabel={describeTestStatus(entry.status, [entry], i18n)}
      picture={picture}
    />
  );
}
