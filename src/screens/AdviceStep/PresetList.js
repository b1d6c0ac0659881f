import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionTitle } from '../../components/SectionTitle';

export function PresetList({ field, actions }) {
  return (
    <>
      {field.label ? <SectionTitle>{field.label}</SectionTitle> : null}
      <ListCard role="radiogroup">
        {field.options.map(({ icon, label, description, changes, isSelected }) => (
          <ListRow
            key={label}
            icon={icon}
            tone="solar"
            title={label}
            subtitle={description}
            isSelected={isSelected}
            onPress={() => actions.applyChanges(changes)}
          />
        ))}
      </ListCard>
    </>
  );
}
