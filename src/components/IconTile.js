import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { getToneColorNames } from './theme/colors';
import { RADIUS } from './theme/metrics';
import { useTheme } from './theme/useTheme';

export const ICON_TILE_SIZE = 38;

export const IconTile = memo(function IconTile({ icon, tone }) {
  const { colors } = useTheme();
  const { foreground, background } = getToneColorNames(tone);
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    borderRadius: RADIUS.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
