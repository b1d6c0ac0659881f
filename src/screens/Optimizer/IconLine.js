import { StyleSheet, View } from 'react-native';
import { CARD_INSET } from '../../components/Card';
import { useLayout } from '../../components/hooks/useLayout';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/metrics';

const ICON_SIZE = 20;

/** One statement in a Card, with an optional detail below it. tone colors and emphasizes it. */
export function IconLine({ icon, tone, text, detail }) {
  const { contentWidth } = useLayout();
  const textWidth = contentWidth - 2 * CARD_INSET - ICON_SIZE - SPACING.md;
  return (
    <View style={styles.line}>
      <Icon name={icon} size={ICON_SIZE} color={tone ?? 'textSecondary'} />
      <View style={styles.texts}>
        <Text variant={tone ? 'label' : 'note'} color={tone} availableWidth={textWidth}>
          {text}
        </Text>
        {detail ? (
          <Text variant="caption" color="textSecondary" availableWidth={textWidth}>
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1 },
});
