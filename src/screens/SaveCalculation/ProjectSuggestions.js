import { useMemo } from 'react';
import { Chip, ChipRow } from '../../components/Chip';
import { useI18n, useRecords } from '../../components/providers/ServicesProvider';
import { normalizeSearchText } from '../../services/i18n/normalizeSearchText';
import { sortByUpdatedAt } from '../../services/storage/sortRecords';

const MAX_SUGGESTION_COUNT = 6;

/** The most recent projects whose name contains projectName. */
export function ProjectSuggestions({ projectName, onSelect }) {
  const { t } = useI18n();
  const projects = useRecords('projects');
  const candidates = useMemo(
    () =>
      sortByUpdatedAt(projects).map(({ id, name }) => ({
        id,
        name,
        searchText: normalizeSearchText(name),
      })),
    [projects],
  );
  const query = normalizeSearchText(projectName.trim());
  const suggestions = candidates
    .filter(({ searchText }) => searchText.includes(query))
    .slice(0, MAX_SUGGESTION_COUNT);

  return (
    <ChipRow role="radiogroup" aria-label={t('common.save.existingProjects')}>
      {suggestions.map(({ id, name }) => (
        <Chip
          key={id}
          icon="folder-outline"
          label={name}
          isSelected={name === projectName}
          onPress={() => onSelect(name)}
        />
      ))}
    </ChipRow>
  );
}
