import { useMemo } from 'react';
import { getEditorParams } from '../../services/catalog/editorParams';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { useSelectionRequest } from '../providers/SelectionProvider';
import { useI18n } from '../providers/ServicesProvider';
import { LabelScanButtons } from '../scan/LabelScanButtons';
import { LabelScanStatus } from '../scan/LabelScanStatus';
import { useLabelScan } from '../scan/useLabelScan';
import { ScreenFrame } from '../Screen';
import { AddModelRow } from './AddModelRow';
import { EntryList } from './EntryList';
import { QueryField } from './QueryField';
import { RecognizedTextCard } from './RecognizedTextCard';
import { ResultSummary } from './ResultSummary';

function getResultSections({ bestMatch, matches, similar }) {
  return [
    {
      titleKey: bestMatch === null ? 'catalog.search.matches' : 'catalog.search.otherMatches',
      entries: matches,
    },
    { titleKey: 'catalog.search.similar', entries: similar },
  ];
}

/**
 * The screen that Search and the equipment picker share: query or scan, then the results.
 *
 * @param {object} props.search The result of useCatalogSearch.
 * @param {object} props.fieldProps Props of the SearchField.
 * @param {object} props.summaryProps Props of the ResultSummary.
 * @param {object[]} props.idleSections The sections of the EntryList while nothing is typed.
 * @param {import('react').ReactNode} [props.filter] Shown below a typed query.
 * @param {(entry: object) => void} props.onEntryAdded Called when the editor has saved an entry.
 */
export function CatalogSearchLayout({
  search,
  shouldScanOnMount,
  fieldProps,
  summaryProps,
  idleSections,
  filter,
  onPressEntry,
  onEntryAdded,
  children,
  ...frameProps
}) {
  const { t } = useI18n();
  const requestSelection = useSelectionRequest();
  const scan = useLabelScan(search.setScan, { shouldScanOnMount });
  const { request, result } = search;
  const sections = useMemo(
    () => (result === null ? idleSections : getResultSections(result)),
    [idleSections, result],
  );
  const isTyping = result !== null && !request.isScan;

  function changeQuery(query) {
    scan.clearFailure();
    search.setQuery(query);
  }

  function openEditor(copyOf) {
    requestSelection('EquipmentEditor', getEditorParams(result, copyOf), onEntryAdded);
  }

  const queryField = (
    <QueryField
      {...fieldProps}
      textStore={search.textStore}
      onChangeText={changeQuery}
      action={
        isTyping ? (
          <IconButton icon="line-scan" isFilled label={t('scan.scan')} onPress={scan.scanLabel} />
        ) : null
      }
    />
  );
  return (
    <ScreenFrame {...frameProps} pinned={request.isScan ? null : queryField}>
      <EntryList
        sections={sections}
        scrollResetKey={request.isScan ? request.imageUri : request.text}
        onPressEntry={onPressEntry}
        header={
          <>
            {request.isScan ? <RecognizedTextCard key={request.imageUri} search={search} /> : null}
            {isTyping ? filter : <LabelScanButtons scan={scan} />}
            <LabelScanStatus scan={scan} />
            <ResultSummary
              {...summaryProps}
              result={result}
              onPressEntry={onPressEntry}
              onAdd={openEditor}
            />
          </>
        }
        footer={
          <>
            {result?.hasMore ? (
              <Button
                variant="secondary"
                label={t('catalog.search.showMore')}
                onPress={search.showMore}
              />
            ) : null}
            {children}
            {result?.matches.length > 0 && result.bestMatch === null && !result.hasMore ? (
              <AddModelRow onPress={openEditor} />
            ) : null}
          </>
        }
      />
    </ScreenFrame>
  );
}
