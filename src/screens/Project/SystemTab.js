import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenRoute } from '../../components/hooks/useOpenRoute';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useDialogs } from '../../components/providers/DialogProvider';
import { useI18n } from '../../components/providers/ServicesProvider';
import { ScreenList } from '../../components/Screen';
import { SPACING } from '../../components/theme/metrics';
import { checkSystem } from '../../services/projects/checkSystem';
import { describeChain } from '../../services/projects/text/describeChain';
import { ChainSection } from './ChainSection';
import { DetailsRow } from './DetailsRow';
import { SystemSummary } from './SystemSummary';
import { useCheckFix } from './useCheckFix';
import { useInverterChoices } from './useInverterChoices';

/** A single inverter and the supply form one chain; several inverters have a card each. */
function getSections({ branches, supplyNode }, t) {
  if (branches.length === 1) {
    return [{ ...branches[0], title: null, nodes: [...branches[0].nodes, supplyNode] }];
  }
  return [
    ...branches,
    { inverterId: null, title: t('projects.system.allInverters'), nodes: [supplyNode] },
  ];
}

function SectionGap() {
  return <View style={styles.gap} />;
}

export function SystemTab({ project }) {
  const i18n = useI18n();
  const { t } = i18n;
  const openRoute = useOpenRoute();
  const { showMenu } = useDialogs();
  const { suggestion, manualEntry } = useInverterChoices(project.id);
  const saveFix = useCheckFix(project);
  const { system } = project;
  const result = useMemo(() => checkSystem(system), [system]);

  return (
    <ScreenList
      data={getSections(describeChain(system, result.checks, i18n), t)}
      keyExtractor={(section) => section.inverterId ?? 'supply'}
      initialNumToRender={3}
      hasScreenFooter
      header={<SystemSummary project={project} result={result} />}
      renderItem={({ item }) => (
        <ChainSection project={project} section={item} onApplyFix={saveFix} />
      )}
      ItemSeparatorComponent={SectionGap}
      footer={
        <ListCard>
          <ListRow
            icon="format-list-checks"
            title={t('projects.system.allChecks')}
            subtitle={t('projects.system.allChecksDescription', {
              totalCount: result.checks.length,
            })}
            onPress={() => openRoute('SystemChecks', { projectId: project.id })}
          />
          <DetailsRow project={project} />
          <ListRow
            icon="plus"
            title={t('projects.system.addInverter')}
            onPress={() =>
              showMenu({
                title: t('projects.system.addInverter'),
                items: [suggestion, manualEntry],
              })
            }
          />
        </ListCard>
      }
    />
  );
}

const styles = StyleSheet.create({ gap: { height: SPACING.md } });
