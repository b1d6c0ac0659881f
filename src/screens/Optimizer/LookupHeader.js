import { EmptyState } from '../../components/EmptyState';
import { useI18n } from '../../components/providers/ServicesProvider';
import { SectionTitle } from '../../components/SectionTitle';

/** The message for an unknown query, and the title of the list below it. */
export function LookupHeader({ lookup: { isUnknown, optimizers, titleKey } }) {
  const { t } = useI18n();
  return (
    <>
      {isUnknown ? (
        <EmptyState
          icon="swap-horizontal"
          title={t('optimizer.none.title')}
          message={t('optimizer.none.unlisted')}
        />
      ) : null}
      {optimizers.length > 0 ? <SectionTitle>{t(titleKey)}</SectionTitle> : null}
    </>
  );
}
