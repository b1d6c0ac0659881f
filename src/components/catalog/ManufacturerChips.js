import { StyleSheet, View } from 'react-native';
import { Chip } from '../Chip';
import { useI18n } from '../providers/ServicesProvider';
import { SectionTitle } from '../SectionTitle';
import { SPACING } from '../theme/metrics';

const MANUFACTURERS_BY_KIND = {
  module: ['Canadian Solar', 'JA Solar', 'Jinko Solar', 'LONGi', 'Q CELLS', 'REC', 'Trina Solar'],
  inverter: ['Enphase', 'Fronius', 'Growatt', 'Huawei', 'SMA', 'SolarEdge', 'Sungrow'],
  optimizer: ['Huawei', 'SolarEdge', 'Tigo'],
};
const MANUFACTURERS_OF_ANY_KIND = [
  'Enphase',
  'Fronius',
  'Huawei',
  'Jinko',
  'LONGi',
  'SMA',
  'SolarEdge',
  'Trina',
];

/** Starts a query with one tap. onSelect receives the manufacturer and a trailing space. */
export function ManufacturerChips({ kind, onSelect }) {
  const { t } = useI18n();
  const manufacturers = kind === null ? MANUFACTURERS_OF_ANY_KIND : MANUFACTURERS_BY_KIND[kind];
  return (
    <>
      <SectionTitle>{t('catalog.search.manufacturers')}</SectionTitle>
      <View style={styles.chips}>
        {manufacturers.map((name) => (
          <Chip key={name} label={name} onPress={() => onSelect(`${name} `)} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
