import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { TipBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useOpenEntryInTool } from '../../components/catalog/useOpenEntryInTool';
import { DocumentResults } from '../../components/documents/DocumentResults';
import { useDocumentSearch } from '../../components/documents/useDocumentSearch';
import { useLayout } from '../../components/hooks/useLayout';
import { useShareReport } from '../../components/hooks/useShareReport';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useSelectionRequest } from '../../components/providers/SelectionProvider';
import { useI18n, useRecord } from '../../components/providers/ServicesProvider';
import { ValueList } from '../../components/results/ValueList';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { SPACING } from '../../components/theme/metrics';
import { getTool } from '../../services/calculators/tools';
import { hasUnknownKeySpec } from '../../services/catalog/describeEntry';
import { getModelNames } from '../../services/catalog/entry';
import { getToolActionLabel, TOOL_IDS_BY_KIND } from '../../services/catalog/entryTools';
import { buildSpecSheetReport } from '../../services/catalog/specSheet/buildSpecSheetReport';
import { describeSpecSheet } from '../../services/catalog/specSheet/describeSpecSheet';
import { EntryHeadline } from './EntryHeadline';

const MIN_TOOL_BUTTON_WIDTH = 170;

/** Shows route.params.entry, or its current version if it is in My equipment. */
export function SpecSheetScreen({ navigation, route }) {
  const i18n = useI18n();
  const { t } = i18n;
  const { fontScale } = useLayout();
  const record = useRecord('equipment', route.params.entry.id);
  const entry = record ?? route.params.entry;
  const documentSearch = useDocumentSearch({ modelNames: getModelNames(entry) });
  const requestSelection = useSelectionRequest();
  const openEntryInTool = useOpenEntryInTool();
  const [shareReport, isSharing] = useShareReport(() => buildSpecSheetReport(entry, i18n));
  const { picture, note, sections, sourceName, sourceDetails } = describeSpecSheet(entry, i18n);
  const [mainToolId, ...otherToolIds] = TOOL_IDS_BY_KIND[entry.kind];

  function openEditor() {
    const editorParams = record ? { entryId: record.id } : { copyOf: entry };
    requestSelection('EquipmentEditor', editorParams, (savedEntry) =>
      navigation.setParams({ entry: savedEntry }),
    );
  }

  const copyAction = { label: t('catalog.sheet.addValues'), onPress: openEditor };
  const footer = (
    <View style={styles.footer}>
      <Button
        variant="secondary"
        icon="file-pdf-box"
        label={t('common.actions.pdf')}
        isBusy={isSharing}
        onPress={shareReport}
        style={styles.pdfButton}
      />
      <Button
        label={getToolActionLabel(mainToolId, i18n)}
        onPress={() => openEntryInTool(entry, mainToolId)}
        style={[styles.toolButton, { flexBasis: MIN_TOOL_BUTTON_WIDTH * fontScale }]}
      />
    </View>
  );
  return (
    <Screen title={t('catalog.sheet.title')} helpTopicId="search" footer={footer}>
      <EntryHeadline entry={entry} picture={picture} />
      {note ? (
        <TipBanner message={note} action={hasUnknownKeySpec(entry) ? copyAction : null} />
      ) : null}
      <DocumentResults results={documentSearch.results} />
      {sections.map(({ title, rows }) => (
        <Fragment key={title}>
          <SectionTitle>{title}</SectionTitle>
          <ValueList rows={rows} />
        </Fragment>
      ))}
      <SectionTitle>{t('catalog.sheet.source')}</SectionTitle>
      <ListCard>
        <ListRow icon="database-outline" title={sourceName} subtitle={sourceDetails} />
        <ListRow
          icon="pencil-outline"
          title={record ? t('catalog.sheet.edit') : t('catalog.sheet.completeCopy')}
          subtitle={t('catalog.sheet.completeCopyHint')}
          onPress={openEditor}
        />
      </ListCard>
      {otherToolIds.length > 0 ? (
        <>
          <SectionTitle>{t('catalog.sheet.calculators')}</SectionTitle>
          <ListCard>
            {otherToolIds.map(getTool).map(({ id, icon, tone }) => (
              <ListRow
                key={id}
                icon={icon}
                tone={tone}
                title={getToolActionLabel(id, i18n)}
                onPress={() => openEntryInTool(entry, id)}
              />
            ))}
          </ListCard>
        </>
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  pdfButton: { flexGrow: 1 },
  toolButton: { flexGrow: 3, flexShrink: 1 },
});
