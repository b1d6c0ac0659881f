import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Button } from './Button';
import { useLayout } from './hooks/useLayout';
import { Icon } from './Icon';
import { Text } from './Text';
import { RADIUS, SPACING } from './theme/metrics';
import { createStylesHook, useTheme } from './theme/useTheme';

/** A small drawing around icon, a title, a message and one action (the props of a Button). */
export function EmptyState({ icon, title, message, action }) {
  const { colors } = useTheme();
  const { contentWidth } = useLayout();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={168} height={120}>
          <Circle cx={112} cy={44} r={42} fill={colors.primary} opacity={0.14} />
          <Circle cx={112} cy={44} r={32} fill={colors.primary} opacity={0.22} />
          <Circle cx={112} cy={44} r={22} fill={colors.primary} />
          <Path
            d="M6 116h12M28 116h112M150 116h12"
            stroke={colors.outline}
            strokeWidth={4}
            strokeLinecap="round"
          />
        </Svg>
        <View style={styles.iconCard}>
          <Icon name={icon} size={38} />
        </View>
      </View>
      <Text role="heading" variant="title" availableWidth={contentWidth} style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" style={styles.text}>
          {message}
        </Text>
      ) : null}
      {action ? <Button {...action} style={styles.action} /> : null}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xl,
  },
  drawing: { marginBottom: SPACING.md },
  iconCard: {
    position: 'absolute',
    left: 36,
    top: 32,
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: RADIUS.resultCard,
    transform: [{ rotate: '-6deg' }],
  },
  text: { textAlign: 'center', maxWidth: 340 },
  action: { marginTop: SPACING.md, paddingHorizontal: SPACING.xl, maxWidth: '100%' },
}));
