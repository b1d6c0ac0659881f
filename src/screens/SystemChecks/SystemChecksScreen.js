import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useOpenRoute } from '../../components/hooks/useOpenRoute';
import { useStableCallback } from '../../components/hooks/useStableCallback';
import { ListCardItem } from '../../components/ListCard';
import { useI18n } from '../../components/providers/ServicesProvider';
import { ScreenFrame, ScreenList } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { SPACING } from '../../components/theme/metrics';
import { checkSystem } from '../../services/projects/checkSystem';
import { describeCheckGroup } from '../../services/projects/text/describeCheck';
import { CheckRow, getCheckRowProps } from '../Project/CheckRow';
import { useProjectWhileFocused } from '../Project/useProjectsWhileFocused';

function listRows(system, i18n) {
  const { checks } = checkSystem(system);
  const groupTitles = checks.map((check) => describeCheckGroup(check, system, i18n));
  return checks.map((check, index) => ({
    key: check.id,
    check,
    groupTitle: groupTitles[index],
    isFirst: groupTitles[index] !== groupTitles[index - 1],
    isLast: groupTitles[index] !== groupTitles[index + 1],
  }));
}

export function SystemChecksScreen({ route }) {
  const { projectId } = route.params;
  const i18n = useI18n();
  const openRoute = useOpenRoute();
  const { system } = useProjectWhileFocused(projectId);
  const rows = useMemo(() => listRows(system, i18n), [system, i18n]);
  const openCheck = useStableCallback((checkId) =>
    openRoute('CheckDetail', { projectId, checkId }),
  );

  function renderItem({ item }) {
    return (
      <>
        {item.isFirst ? (
          <SectionTitle style={styles.groupTitle}>{item.groupTitle}</SectionTitle>
        ) : null}
        <ListCardItem isFirst={item.isFirst} isLast={item.isLast}>
          <CheckRow {...getCheckRowProps(item.check, system, i18n)} onPress={openCheck} />
        </ListCardItem>
      </>
    );
  }

  return (
    <ScreenFrame title={i18n.t('projects.system.allChecks')} helpTopicId="projects">
      <ScreenList data={rows} renderItem={renderItem} initialNumToRender={30} windowSize={5} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  groupTitle: { marginTop: SPACING.lg, marginBottom: SPACING.sm },
});
