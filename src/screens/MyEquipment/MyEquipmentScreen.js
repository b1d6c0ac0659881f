import { useDeferredValue, useRef, useState } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useDialogs } from '../../components/providers/DialogProvider';
import { useSelectionRequest } from '../../components/providers/SelectionProvider';
import { useI18n, useRecords } from '../../components/providers/ServicesProvider';
import { LabelScanStatus } from '../../components/scan/LabelScanStatus';
import { useLabelScan } from '../../components/scan/useLabelScan';
import { Screen, ScreenFrame } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { getBundledIndex } from '../../services/catalog/bundledIndex';
import { searchLabel } from '../../services/catalog/labelSearch';
import { ImportStatus } from './ImportStatus';
import { RecordList } from './RecordList';
import { useEquipmentImport } from './useEquipmentImport';

/** Fewer records fit on one screen. */
const MIN_RECORD_COUNT_FOR_FILTER = 8;

export function MyEquipmentScreen() {
  const { t } = useI18n();
  const { showMenu } = useDialogs();
  const requestSelection = useSelectionRequest();
  const records = useRecords('equipment');
  const listRef = useRef(null);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  function openEditor(params) {
    requestSelection('EquipmentEditor', params, () => setQuery(''));
  }

  const fileImport = useEquipmentImport((imported) => openEditor({ imported }));
  const scan = useLabelScan(({ text, imageUri }) => {
    // A catalog match contributes the coefficients, which labels omit.
    const { bestMatch, manufacturer } = searchLabel([getBundledIndex()], text);
    openEditor({ labelText: text, imageUri, manufacturer, copyOf: bestMatch });
  });

  function createAddOption(icon, label, description, startAction) {
    function onPress() {
      scan.clearFailure();
      fileImport.dismissRejection();
      startAction();
    }
    return { icon, label, description, onPress };
  }

  const addOptions = [
    createAddOption(
      'line-scan',
      t('common.home.scan'),
      t('equipment.options.scanDescription'),
      scan.scanLabel,
    ),
    createAddOption(
      'image-outline',
      t('scan.fromPhotos'),
      t('equipment.options.photoDescription'),
      scan.pickLabelPhoto,
    ),
    createAddOption(
      'keyboard-outline',
      t('equipment.options.type'),
      t('equipment.options.typeDescription'),
      () => openEditor({}),
    ),
    createAddOption(
      'tray-arrow-down',
      t('equipment.options.import'),
      t('equipment.options.importDescription'),
      fileImport.pickFile,
    ),
  ];
  const frameProps = { title: t('common.home.myEquipment'), helpTopicId: 'myEquipment' };
  const isBusy = fileImport.isImporting || scan.isRecognizing;
  const hasStatus =
    isBusy || fileImport.rejectionMessage !== null || scan.hasFailed || scan.isCameraDenied;
  const status = hasStatus ? (
    <>
      <ImportStatus fileImport={fileImport} />
      <LabelScanStatus scan={scan} />
    </>
  ) : null;

  if (records.length === 0) {
    return (
      <Screen {...frameProps}>
        <EmptyState
          icon="solar-panel-large"
          title={t('equipment.emptyTitle')}
          message={t('equipment.emptyMessage')}
        />
        {status}
        {isBusy ? null : (
          <ListCard>
            {addOptions.map(({ icon, label, description, onPress }) => (
              <ListRow
                key={icon}
                icon={icon}
                tone="solar"
                title={label}
                subtitle={description}
                onPress={onPress}
              />
            ))}
          </ListCard>
        )}
      </Screen>
    );
  }

  function showAddMenu() {
    // The status of the chosen action appears at the top of the list.
    listRef.current.scrollToOffset({ offset: 0 });
    showMenu({ title: t('equipment.add'), items: addOptions });
  }

  const hasFilter = records.length >= MIN_RECORD_COUNT_FOR_FILTER || query !== '';
  return (
    <ScreenFrame
      {...frameProps}
      pinned={
        hasFilter ? (
          <SearchField label={t('equipment.filter')} value={query} onChangeText={setQuery} />
        ) : null
      }
      footer={
        <Button icon="plus" label={t('equipment.add')} isDisabled={isBusy} onPress={showAddMenu} />
      }
    >
      <RecordList ref={listRef} records={records} query={deferredQuery} header={status} />
    </ScreenFrame>
  );
}
