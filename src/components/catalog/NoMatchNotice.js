import { getEntryCaption } from '../../services/catalog/describeEntry';
import { Banner } from '../Banner';
import { NoMatchState } from '../NoMatchState';
import { useI18n } from '../providers/ServicesProvider';

/**
 * Says why a result has no match and what to do next.
 *
 * @param {boolean} props.hasDocuments Whether documents are listed below.
 * @param {Function} [props.onClearFilter] Omitted where the kind is fixed.
 */
export function NoMatchNotice({ result, hasDocuments, onAdd, onClearFilter }) {
  const i18n = useI18n();
  const { t } = i18n;
  const { otherKindMatch, similar, request } = result;
  if (otherKindMatch !== null) {
    return (
      <Banner
        icon="filter-outline"
        title={t('catalog.search.otherKind')}
        message={`${otherKindMatch.model}\n${getEntryCaption(otherKindMatch, i18n)}`}
        action={
          onClearFilter ? { label: t('catalog.search.showAll'), onPress: onClearFilter } : null
        }
      />
    );
  }
  const message = request.isScan
    ? t('catalog.search.noLabelMatchHint')
    : t('catalog.search.noTypedMatchHint');
  const action = { label: t('catalog.search.addToMyEquipment'), icon: 'plus', onPress: onAdd };
  if (similar.length === 0 && !hasDocuments) {
    return <NoMatchState message={message} action={action} />;
  }
  // A typed query that only documents contain was probably not meant as a model.
  if (similar.length === 0 && !request.isScan) {
    return null;
  }
  return (
    <Banner
      tone="solar"
      icon="information-outline"
      title={t('catalog.search.noExactMatch')}
      message={message}
      action={action}
    />
  );
}
