import { useState } from 'react';
import { Button } from '../../components/Button';
import { useI18n } from '../../components/providers/ServicesProvider';
import { ScreenFrame } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { hasInverters } from '../../services/projects/systemModel';
import { CalculationsTab } from './CalculationsTab';
import { EmptySystem } from './EmptySystem';
import { SystemTab } from './SystemTab';
import { TestRecordTab } from './testRecord/TestRecordTab';
import { useProjectMenu } from './useProjectMenu';
import { useProjectReport } from './useProjectReport';
import { useProjectWhileFocused } from './useProjectsWhileFocused';

function TabContent({ tabId, project }) {
  if (tabId === 'calculations') {
    return <CalculationsTab project={project} />;
  }
  if (tabId === 'testRecord') {
    return <TestRecordTab project={project} />;
  }
  return hasInverters(project.system) ? (
    <SystemTab project={project} />
  ) : (
    <EmptySystem project={project} />
  );
}

function ProjectTabs({ project }) {
  const { t } = useI18n();
  const [tabId, setTabId] = useState('system');
  const showProjectMenu = useProjectMenu(project);
  const { shareReport, isSharing } = useProjectReport(project);
  const tabs = [
    { value: 'system', label: t('projects.tabs.system') },
    { value: 'calculations', label: t('projects.tabs.calculations') },
    { value: 'testRecord', label: t('projects.tabs.testRecord') },
  ];
  return (
    <ScreenFrame
      title={project.name}
      actions={[
        {
          icon: 'dots-vertical',
          label: t('common.actions.actionsFor', { name: project.name }),
          onPress: showProjectMenu,
        },
      ]}
      pinned={
        <SegmentedControl
          isTabs
          label={project.name}
          options={tabs}
          value={tabId}
          onChange={setTabId}
        />
      }
      footer={
        <Button
          variant={hasInverters(project.system) ? 'primary' : 'secondary'}
          icon="file-pdf-box"
          label={t('projects.report')}
          isBusy={isSharing}
          onPress={shareReport}
        />
      }
    >
      <TabContent tabId={tabId} project={project} />
    </ScreenFrame>
  );
}

export function ProjectScreen({ route }) {
  const project = useProjectWhileFocused(route.params.projectId);
  // A deleted project has no record while its screen closes.
  return project === null ? <ScreenFrame title="" /> : <ProjectTabs project={project} />;
}
