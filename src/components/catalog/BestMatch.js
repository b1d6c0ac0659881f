import { useMemo } from 'react';
import {
  addLabelLimits,
  findLabelDifferences,
  isContradiction,
} from '../../services/catalog/labelDifferences';
import { formatSpec, SPEC_FIELDS } from '../../services/catalog/specFields';
import { Banner, TipBanner } from '../Banner';
import { useI18n } from '../providers/ServicesProvider';
import { SectionTitle } from '../SectionTitle';
import { BestMatchCard } from './BestMatchCard';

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

function DifferenceBanner({ differences }) {
  const i18n = useI18n();
  const { t } = i18n;
  const message = differences.map((difference) => describeDifference(difference, i18n)).join('\n');
  return differences.some(isContradiction) ? (
    <Banner
      tone="warning"
      icon="alert"
      title={t('catalog.search.differentValues')}
      message={message}
    />
  ) : (
    <TipBanner title={t('catalog.search.extraValues')} message={message} />
  );
}

/**
 * The best match. If a scanned label has main ratings that it lacks or contradicts, its button
 * opens a review of the values instead of calculating with them.
 */
export function BestMatch({ entry, request, getEntryAction, onPress, onReview }) {
  const { t } = useI18n();
  const { differences, completedEntry } = useMemo(
    () =>
      request.isScan
        ? {
            differences: findLabelDifferences(entry, request.text),
            completedEntry: addLabelLimits(entry, request.text),
          }
        : { differences: [], completedEntry: entry },
    [entry, request],
  );
  const needsReview = differences.length > 0;
  const action = needsReview
    ? { label: t('catalog.search.useLabelValues'), onPress: onReview }
    : getEntryAction(completedEntry);
  return (
    <>
      {needsReview ? <DifferenceBanner differences={differences} /> : null}
      <SectionTitle>{t('catalog.search.bestMatch')}</SectionTitle>
      <BestMatchCard entry={entry} onPress={onPress} action={action} />
    </>
  );
}
