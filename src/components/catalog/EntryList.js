import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { ListCardItem } from '../ListCard';
import { useI18n } from '../providers/ServicesProvider';
import { ScreenList } from '../Screen';
import { SectionTitle } from '../SectionTitle';
import { SPACING } from '../theme/metrics';
import { EquipmentRow } from './EquipmentRow';

function getItems(sections) {
  return sections.flatMap(({ titleKey, entries }) =>
    entries.map((entry, index) => ({
      titleKey,
      entry,
      isFirst: index === 0,
      isLast: index === entries.length - 1,
    })),
  );
}

/**
 * A ScreenList of entries under headings. An empty section is left out.
 *
 * @param {{ titleKey: string, entries: object[] }[]} props.sections
 * @param {string} props.scrollResetKey The list returns to its top when this changes.
 */
export function EntryList({ sections, scrollResetKey, onPressEntry, ...listProps }) {
  const { t } = useI18n();
  const items = useMemo(() => getItems(sections), [sections]);
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <ScreenList
      {...listProps}
      ref={listRef}
      data={items}
      // Rows have no state, so a keystroke updates them in place instead of mounting new ones.
      keyExtractor={(_, index) => String(index)}
      windowSize={5}
      ListFooterComponentStyle={items.length === 0 ? styles.footerBelowHeader : null}
      renderItem={({ item, index }) => (
        <>
          {item.isFirst ? (
            <SectionTitle style={[styles.title, index > 0 && styles.laterTitle]}>
              {t(item.titleKey)}
            </SectionTitle>
          ) : null}
          <ListCardItem isFirst={item.isFirst} isLast={item.isLast}>
            <EquipmentRow entry={item.entry} onPress={onPressEntry} />
          </ListCardItem>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: SPACING.sm },
  footerBelowHeader: { marginTop: -SPACING.md },
  laterTitle: { marginTop: SPACING.lg },
});
