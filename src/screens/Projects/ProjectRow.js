import { memo } from 'react';
import { useLayout } from '../../components/hooks/useLayout';
import { useOpenRoute } from '../../components/hooks/useOpenRoute';
import { ListRow } from '../../components/ListRow';
import { useI18n } from '../../components/providers/ServicesProvider';
import { StatusBadge } from '../../components/StatusBadge';
import { joinParts } from '../../services/i18n/joinParts';
import { checkSystem } from '../../services/projects/checkSystem';
import { hasInverters } from '../../services/projects/systemModel';
import { summarizeChecks } from '../../services/projects/text/describeFindings';
import { isBadgeBelow } from '../Project/isBadgeBelow';

export const ProjectRow = memo(function ProjectRow({ project }) {
  const i18n = useI18n();
  const layout = useLayout();
  const openRoute = useOpenRoute();
  const result = hasInverters(project.system) ? checkSystem(project.system) : null;
  const summary = result && summarizeChecks(result.checks, i18n);
  const subtitle = joinParts([
    result?.arrayKwp && i18n.formatQuantity(result.arrayKwp, 'kWp'),
    project.client || project.location?.name,
  ]);
  return (
    <ListRow
      icon={result ? 'solar-power-variant' : 'folder-outline'}
      tone={result ? 'solar' : null}
      title={project.name}
      subtitle={subtitle || i18n.formatDate(project.updatedAt)}
      trailing={
        summary ? <StatusBadge status={summary.status} label={summary.statusLabel} /> : undefined
      }
      isTrailingBelow={isBadgeBelow(summary?.statusLabel ?? '', layout)}
      onPress={() => openRoute('Project', { projectId: project.id })}
    />
  );
});
