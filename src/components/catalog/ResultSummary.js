import { getResultEntries } from '../../services/catalog/searchResult';
import { Banner } from '../Banner';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useI18n } from '../providers/ServicesProvider';
import { BestMatch } from './BestMatch';
import { NoMatchNotice } from './NoMatchNotice';

function getAnnouncement(result, t) {
  if (result.bestMatch !== null) {
    return `${t('catalog.search.bestMatch')}: ${result.bestMatch.model}`;
  }
  return result.matches.length > 0
    ? t('catalog.search.resultCount', { count: getResultEntries(result).length })
    : t('catalog.search.noExactMatch');
}

/**
 * What stands above the listed entries: the best match, or why there is none.
 *
 * @param {?object} props.result From useCatalogSearch.
 * @param {(entry: object) => object} props.getEntryAction Returns the best match's Button props.
 * @param {(copyOf?: object) => void} props.onAdd Opens the equipment editor.
 */
export function ResultSummary({ result, getEntryAction, onPressEntry, onAdd, ...noticeProps }) {
  const { t } = useI18n();
  useAnnouncement(result === null ? null : getAnnouncement(result, t));
  if (result === null) {
    return null;
  }
  const { bestMatch, matches, request } = result;
  if (bestMatch !== null) {
    return (
      <BestMatch
        entry={bestMatch}
        request={request}
        getEntryAction={getEntryAction}
        onPress={onPressEntry}
        onReview={() => onAdd(bestMatch)}
      />
    );
  }
  if (matches.length === 0) {
    return <NoMatchNotice result={result} onAdd={onAdd} {...noticeProps} />;
  }
  return request.isScan ? (
    <Banner tone="solar" icon="information-outline" message={t('catalog.search.severalMatches')} />
  ) : null;
}
