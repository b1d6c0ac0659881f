import { StyleSheet, View } from 'react-native';
import { TipBanner } from '../../components/Banner';
import { useOpenRoute } from '../../components/hooks/useOpenRoute';
import { useI18n } from '../../components/providers/ServicesProvider';
import { SectionTitle } from '../../components/SectionTitle';
import { SPACING } from '../../components/theme/metrics';
import { ChainCard } from './ChainCard';
import { getStageEditorId } from './editorRoutes';
import { FindingBanners } from './FindingBanners';
import { UncheckedBanner } from './UncheckedBanner';

const MAX_BANNER_COUNT = 3;

/** One chain with its problems, and the first of its checks that lacks a value. */
export function ChainSection({ project, section, onApplyFix }) {
  const { t } = useI18n();
  const openRoute = useOpenRoute();
  const { inverterId, title, nodes } = section;
  const checks = nodes.flatMap((node) => node.checks);
  const incompleteCheck = checks.find(
    ({ status, missing }) => status === null && missing.length > 0,
  );
  const isOppositeEndRequired = checks.some(({ values }) => values.isOppositeEndRequired);

  function openNode({ stage }) {
    const params = { projectId: project.id, inverterId };
    if (stage === 'array') {
      openRoute('InverterInputs', params);
    } else {
      openRoute('SystemEditor', { ...params, editorId: getStageEditorId(stage) });
    }
  }

  return (
    <View style={styles.section}>
      {title ? <SectionTitle>{title}</SectionTitle> : null}
      <ChainCard nodes={nodes} onOpenNode={openNode} />
      <FindingBanners
        checks={checks}
        system={project.system}
        maxCount={MAX_BANNER_COUNT}
        onApplyFix={onApplyFix}
      />
      {incompleteCheck ? <UncheckedBanner project={project} check={incompleteCheck} /> : null}
      {isOppositeEndRequired ? <TipBanner message={t('projects.notes.oppositeEnd')} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.md } });
