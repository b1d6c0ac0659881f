import { useMemo } from 'react';
import { TipBanner } from '../../components/Banner';
import { FormulaCard } from '../../components/calculator/FormulaCard';
import { NextToolList } from '../../components/calculator/NextToolList';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { useOpenRoute } from '../../components/hooks/useOpenRoute';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useI18n, useSettings } from '../../components/providers/ServicesProvider';
import { ResultCard } from '../../components/results/ResultCard';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { checkSystem } from '../../services/projects/checkSystem';
import { getCheckTool } from '../../services/projects/getCheckTool';
import { CHECK_TEXT_KEYS } from '../../services/projects/text/checkTextKeys';
import { describeCheckGroup, describeCheckNote } from '../../services/projects/text/describeCheck';
import { describeCheckResult } from '../../services/projects/text/describeCheckResult';
import { getCheckFormulaSteps } from '../../services/projects/text/getCheckFormulaSteps';
import { DoneButton } from '../Project/DoneButton';
import { getCheckEditorParams } from '../Project/editorRoutes';
import { FindingBanners } from '../Project/FindingBanners';
import { UncheckedBanner } from '../Project/UncheckedBanner';
import { useCheckFix } from '../Project/useCheckFix';
import { useProjectWhileFocused } from '../Project/useProjectsWhileFocused';

export function CheckDetailScreen({ route }) {
  const i18n = useI18n();
  const { t } = i18n;
  const settings = useSettings();
  const openRoute = useOpenRoute();
  const project = useProjectWhileFocused(route.params.projectId);
  const saveFix = useCheckFix(project);
  const { system } = project;
  const { checks } = useMemo(() => checkSystem(system), [system]);
  const check = checks.find(({ id }) => id === route.params.checkId);

  // Some checks exist only while they fail.
  if (!check) {
    return (
      <Screen title="" footer={<DoneButton />}>
        <EmptyState icon="check-circle-outline" title={t('projects.detail.resolved')} />
      </Screen>
    );
  }

  const note = describeCheckNote(check, i18n);
  const formulaSteps = getCheckFormulaSteps(check, { system, settings }, i18n);
  const tool = getCheckTool(check, system);
  return (
    <Screen title={describeCheckGroup(check, system, i18n)} helpTopicId="projects">
      <ResultCard {...describeCheckResult(check, system, i18n)} />
      <FindingBanners checks={[check]} system={system} maxCount={1} onApplyFix={saveFix} />
      {check.status === null ? <UncheckedBanner project={project} check={check} /> : null}
      {note ? <TipBanner message={note} /> : null}
      <Card>
        <Text>{t(CHECK_TEXT_KEYS[check.code].rule)}</Text>
      </Card>
      {formulaSteps.length > 0 ? <FormulaCard steps={formulaSteps} /> : null}
      {tool ? (
        <NextToolList
          nextTools={[{ ...tool, description: t('projects.detail.toolDescription') }]}
        />
      ) : null}
      <ListCard>
        <ListRow
          icon="pencil-outline"
          title={t('projects.detail.edit')}
          onPress={() => openRoute('SystemEditor', getCheckEditorParams(project.id, check))}
        />
      </ListCard>
    </Screen>
  );
}
