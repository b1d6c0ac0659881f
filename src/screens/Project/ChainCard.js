import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { useLayout } from '../../components/hooks/useLayout';
import { ICON_TILE_SIZE, IconTile } from '../../components/IconTile';
import { useI18n } from '../../components/providers/ServicesProvider';
import { StatusBadge } from '../../components/StatusBadge';
import { Text } from '../../components/Text';
import { MIN_TOUCH_SIZE, SPACING } from '../../components/theme/metrics';
import { useTheme } from '../../components/theme/useTheme';
import { Touchable } from '../../components/Touchable';
import { getStatusName } from '../../services/calculators/getStatusName';
import { isBadgeBelow } from './isBadgeBelow';

const WIRE_WIDTH = 3;
const ROW_PADDING = SPACING.lg - 2;

/** wireAbove and wireBelow name the colors of the wire: amber for DC, blue for AC. */
const STAGE_APPEARANCES = {
  array: { icon: 'solar-panel', tone: 'solar', wireBelow: 'primary' },
  dcCable: { wireAbove: 'primary', wireBelow: 'primary' },
  inverter: { icon: 'sine-wave', wireAbove: 'primary', wireBelow: 'electrical' },
  acCable: { wireAbove: 'electrical', wireBelow: 'electrical' },
  breaker: { icon: 'fuse', tone: 'electrical', wireAbove: 'electrical', wireBelow: 'electrical' },
  supply: { icon: 'transmission-tower', tone: 'electrical', wireAbove: 'electrical' },
};

function ChainRow({ node, isFirst, isLast, onPress }) {
  const i18n = useI18n();
  const { colors } = useTheme();
  const layout = useLayout();
  const { title, subtitle, status, badgeLabel } = node;
  const { icon, tone, wireAbove, wireBelow } = STAGE_APPEARANCES[node.stage];
  const isStacked = isBadgeBelow(badgeLabel, layout);
  const badge = <StatusBadge status={status} label={badgeLabel} />;
  const spokenParts = new Set([title, subtitle, badgeLabel, getStatusName(status, i18n)]);

  return (
    <Touchable
      aria-label={[...spokenParts].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.symbol}>
        <View style={[styles.wire, !isFirst && { backgroundColor: colors[wireAbove] }]} />
        {icon ? <IconTile icon={icon} tone={tone} /> : null}
        <View style={[styles.wire, !isLast && { backgroundColor: colors[wireBelow] }]} />
      </View>
      <View style={styles.texts}>
        <Text
          variant={icon ? 'bodyStrong' : 'note'}
          color={icon ? 'text' : 'textSecondary'}
          availableWidth={layout.contentWidth - 2 * ROW_PADDING - ICON_TILE_SIZE - SPACING.md}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
        {isStacked ? <View style={styles.badgeBelow}>{badge}</View> : null}
      </View>
      {isStacked ? null : <View style={styles.badgeBeside}>{badge}</View>}
    </Touchable>
  );
}

/** The nodes of describeChain along one wire. Pressing a node opens its editor. */
export function ChainCard({ nodes, onOpenNode }) {
  return (
    <Card style={styles.card}>
      {nodes.map((node, index) => (
        <ChainRow
          key={node.stage}
          node={node}
          isFirst={index === 0}
          isLast={index === nodes.length - 1}
          onPress={() => onOpenNode(node)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: 0, paddingVertical: SPACING.sm },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: ROW_PADDING,
  },
  symbol: {
    width: ICON_TILE_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    marginRight: SPACING.md,
  },
  wire: { flex: 1, width: WIRE_WIDTH },
  texts: { flex: 1, paddingVertical: SPACING.sm },
  badgeBeside: { marginLeft: SPACING.xs },
  badgeBelow: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: SPACING.xs },
});
