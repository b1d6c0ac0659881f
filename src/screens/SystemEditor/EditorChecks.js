import { useStableCallback } from '../../components/hooks/useStableCallback';
import { ListCard } from '../../components/ListCard';
import { useDialogs } from '../../components/providers/DialogProvider';
import { useI18n } from '../../components/providers/ServicesProvider';
import { SectionTitle } from '../../components/SectionTitle';
import { CHECK_TEXT_KEYS } from '../../services/projects/text/checkTextKeys';
import { CheckRow, getCheckRowProps } from '../Project/CheckRow';

/** The checks of the part being edited. Their rules open in a sheet, so that the form stays. */
export function EditorChecks({ checks, system }) {
  const i18n = useI18n();
  const { t } = i18n;
  const { showInfo } = useDialogs();
  const showRule = useStableCallback((checkId) => {
    const { title, rule } = CHECK_TEXT_KEYS[checks.find(({ id }) => id === checkId).code];
    showInfo({ title: t(title), message: t(rule) });
  });
  return (
    <>
      <SectionTitle>{t('projects.summary.checks')}</SectionTitle>
      <ListCard>
        {checks.map((check) => (
          <CheckRow key={check.id} {...getCheckRowProps(check, system, i18n)} onPress={showRule} />
        ))}
      </ListCard>
    </>
  );
}
