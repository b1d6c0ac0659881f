import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useOpenRoute } from '../../components/hooks/useOpenRoute';
import { useI18n } from '../../components/providers/ServicesProvider';
import { Screen } from '../../components/Screen';
import { createInverterContext, findSystemPart } from '../../services/projects/systemModel';
import { DoneButton } from '../Project/DoneButton';
import { useInverterActions } from '../Project/useInverterActions';
import { useProjectWhileFocused } from '../Project/useProjectsWhileFocused';
import { InputRow } from './InputRow';

function InputList({ project, inverter }) {
  const { t } = useI18n();
  const openRoute = useOpenRoute();
  const { addInput, removeInput } = useInverterActions(project.id, inverter.id);
  const context = createInverterContext(project.system, inverter);
  return (
    <>
      <ListCard>
        {inverter.inputs.map((input) => (
          <InputRow
            key={input.id}
            projectId={project.id}
            context={{ ...context, input }}
            onRemove={removeInput}
          />
        ))}
      </ListCard>
      <ListCard>
        <ListRow
          icon="plus"
          title={t(
            inverter.topology === 'micro' ? 'climate.fields.roofFace.add' : 'projects.inputs.add',
          )}
          onPress={() => addInput(inverter.inputs[inverter.inputs.length - 1])}
        />
        <ListRow
          icon="auto-fix"
          title={t('projects.layout.title')}
          subtitle={t('projects.inputs.replaceLayout')}
          onPress={() =>
            openRoute('SuggestLayout', { projectId: project.id, inverterId: inverter.id })
          }
        />
      </ListCard>
    </>
  );
}

export function InverterInputsScreen({ route }) {
  const { t } = useI18n();
  const project = useProjectWhileFocused(route.params.projectId);
  // Undoing the split of a branch removes the inverter that this screen may be showing.
  const { inverter } = findSystemPart(project.system, route.params);
  return (
    <Screen title={t('projects.inputs.title')} helpTopicId="projects" footer={<DoneButton />}>
      {inverter ? <InputList project={project} inverter={inverter} /> : null}
    </Screen>
  );
}
