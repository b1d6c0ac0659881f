import { useMemo } from 'react';
import { findLabelDifferences, isContradiction } from '../../services/catalog/labelDifferences';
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

/**
 * The best match, with the ratings on a scanned label that it lacks or contradicts. After a
 * contradiction its button opens a review of the values instead of calculating with them.
 */
export function BestMatch({ entry, request, action, onPress, onReview }) {
  const i18n = useI18n();
  const { t } = i18n;
  const differences = useMemo(
    () => (request.isScan ? findLabelDifferences(entry, request.text) : []),
    [entry, request],
  );
  const isContradicted = differences.some(isContradiction);
  const message = differences.map((difference) => describeDifference(difference, i18n)).join('\n');
  const reviewAction = { label: t('catalog.search.useLabelValues'), onPress: onReview };
  return (
    <>
      {isContradicted ? (
        <Banner
          tone="warning"
          icon="alert"
          title={t('catalog.search.differentValues')}
          message={message}
        />
      ) : null}
      <SectionTitle>{t('catalog.search.bestMatch')}</SectionTitle>
      <BestMatchCard
        entry={entry}
        onPress={onPress}
        action={isContradicted ? reviewAction : action}
      />
      {differences.length > 0 && !isContradicted ? (
        <TipBanner
          title={t('catalog.search.extraValues')}
          message={message}
          action={reviewAction}
        />
      ) : null}
    </>
  );
}
