import { useOpenRoute } from '../../components/hooks/useOpenRoute';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useI18n, useSettings } from '../../components/providers/ServicesProvider';
import { Screen } from '../../components/Screen';
import { getTool, getToolRoute } from '../../services/calculators/tools';
import { AdviceCard } from './AdviceCard';
import { HomeHeader } from './HomeHeader';
import { RegionOffer, UnreadableRecordsNotice } from './HomeNotices';
import { RecentCalculations } from './RecentCalculations';
import { SearchEntry } from './SearchEntry';
import { TileSection } from './TileSection';

function getToolTile(toolId) {
  return { ...getTool(toolId), route: getToolRoute(toolId) };
}

const ELECTRICAL_TILES = [
  'voltageDrop',
  'voltageRise',
  'cableBreaker',
  'stringVoltage',
  'stringFuse',
  'powerCurrent',
].map(getToolTile);
const US_ELECTRICAL_TILES = [...ELECTRICAL_TILES, getToolTile('busbar')];
const SYSTEM_SIZE_TILES = ['inverterAdvice', 'battery', 'yield', 'payback'].map(getToolTile);
const EQUIPMENT_TILES = [
  getToolTile('optimizer'),
  { nameKey: 'common.home.myEquipment', icon: 'toolbox-outline', route: { name: 'MyEquipment' } },
  {
    nameKey: 'common.home.documents',
    icon: 'file-document-multiple-outline',
    route: { name: 'Documents' },
  },
];

export function HomeScreen() {
  const { t } = useI18n();
  const { region } = useSettings();
  const openRoute = useOpenRoute();
  return (
    <Screen pinned={<HomeHeader />}>
      <UnreadableRecordsNotice />
      <RegionOffer />
      <AdviceCard />
      <SearchEntry />
      <ListCard>
        <ListRow
          icon="folder-home-outline"
          tone="solar"
          title={t('common.home.projects')}
          subtitle={t('common.home.projectsDescription')}
          onPress={() => openRoute('Projects')}
        />
      </ListCard>
      <TileSection
        title={t('common.home.electrical')}
        tone="electrical"
        tiles={region === 'US' ? US_ELECTRICAL_TILES : ELECTRICAL_TILES}
      />
      <TileSection title={t('common.home.systemSize')} tone="solar" tiles={SYSTEM_SIZE_TILES} />
      <TileSection title={t('common.home.equipment')} tone="electrical" tiles={EQUIPMENT_TILES} />
      <RecentCalculations />
    </Screen>
  );
}
