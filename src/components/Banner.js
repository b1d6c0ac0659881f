import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { useLayout } from './hooks/useLayout';
import { Icon } from './Icon';
import { Text } from './Text';
import { getToneColorNames } from './theme/colors';
import { RADIUS, SPACING } from './theme/metrics';
import { useTheme } from './theme/useTheme';

const MIN_TEXT_WIDTH = 170;

/**
 * A tinted message: a tip (tone solar), a finding (warning, fail) or a note (no tone).
 *
 * @param {{ label: string, onPress: Function }} [props.action] Wraps below the text if too wide.
 */
export function Banner({ tone, icon, title, message, action }) {
  const { colors } = useTheme();
  const { fontScale, isFontLarge } = useLayout();
  const { foreground, background } = getToneColorNames(tone);
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <View
        accessible
        role={tone === 'fail' ? 'alert' : undefined}
        style={[styles.content, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}
      >
        {icon && !isFontLarge ? <Icon name={icon} size={20} color={foreground} /> : null}
        <View style={styles.texts}>
          {title ? (
            <Text variant="label" color={foreground}>
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant="note" color={foreground}>
              {message}
            </Text>
          ) : null}
        </View>
      </View>
      {action ? <Button variant="surface" isCompact {...action} style={styles.action} /> : null}
    </View>
  );
}

export function TipBanner(bannerProps) {
  return <Banner tone="solar" icon="lightbulb-on-outline" {...bannerProps} />;
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg - 2,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
  content: { flexGrow: 1000, flexShrink: 1, flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1 },
  action: { flexGrow: 1, flexShrink: 1 },
});
