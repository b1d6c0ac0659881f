import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { clampValue } from '../services/calculations/arithmetic';
import { useLayout } from './hooks/useLayout';
import { SPACING } from './theme/metrics';

const GAP = SPACING.sm;

/**
 * Lays children out in equal columns, dropping columns until each is minColumnWidth wide.
 *
 * @param {number} [props.inset] Horizontal padding between the screen's margin and the grid.
 * @param {boolean} [props.shouldFillLastRow] Widens the cells of an incomplete last row.
 */
export function Grid({
  maxColumnCount,
  minColumnWidth = 0,
  inset = 0,
  shouldFillLastRow = false,
  children,
}) {
  const { contentWidth } = useLayout();
  const fittingCount = Math.floor((contentWidth - 2 * inset + GAP) / (minColumnWidth + GAP));
  const columnCount = clampValue(fittingCount, 1, maxColumnCount);
  // Rounding the percentage down keeps the last cell of a row from wrapping.
  const cellStyle = {
    width: `${Math.floor(9999 / columnCount) / 100}%`,
    flexGrow: shouldFillLastRow ? 1 : 0,
  };
  return (
    <View style={styles.grid}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={[styles.cell, cellStyle]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2 },
  cell: { padding: GAP / 2 },
});
