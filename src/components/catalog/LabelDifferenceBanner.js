import { useMemo } from 'react';
import { findLabelDifferences } from '../../services/catalog/labelDifferences';
import { formatSpec, SPEC_FIELDS } from '../../services/catalog/specFields';
import { Banner } from '../Banner';
import { useI18n } from '../providers/ServicesProvider';

function describeDifference({ key, labelValue, listedValue }, i18n) {
  const values = {
    label: i18n.t(SPEC_FIELDS[key].labelKey),
    labelValue: formatSpec(key, labelValue, i18n),
    listedValue: formatSpec(key, listedValue, i18n),
  };
  return listedValue === null
    ? i18n.t('catalog.search.extraValue', values)
    : i18n.t('catalog.search.differentValue', values);
}

/** Points out ratings in labelText that entry contradicts or lacks; nothing if there are none. */
export function LabelDifferenceBanner({ entry, labelText, onReview }) {
  const i18n = useI18n();
  const differences = useMemo(() => findLabelDifferences(entry, labelText), [entry, labelText]);
  if (differences.length === 0) {
    return null;
  }
  const isContradiction = differences.some(({ listedValue }) => listedValue !== null);
  return (
    <Banner
      tone={isContradiction ? 'warning' : 'solar'}
      icon={isContradiction ? 'alert' : 'lightbulb-on-outline'}
      title={
        isContradiction
          ? i18n.t('catalog.search.differentValues')
          : i18n.t('catalog.search.extraValues')
      }
      message={differences.map((difference) => describeDifference(difference, i18n)).join('\n')}
      action={{ label: i18n.t('catalog.search.useLabelValues'), onPress: onReview }}
    />
  );
}
