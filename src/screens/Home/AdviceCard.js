import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Picture } from '../../components/charts/Picture';
import { useOpenRoute } from '../../components/hooks/useOpenRoute';
import { useI18n } from '../../components/providers/ServicesProvider';
import { ResultSurface, useInlinePictureLayout } from '../../components/results/ResultCard';
import { Text } from '../../components/Text';
import { RADIUS, SPACING } from '../../components/theme/metrics';
import { drawSolarRoof } from '../../services/drawings/drawSolarRoof';

const ROOF_PICTURE = { draw: (frame) => drawSolarRoof({ panelCount: 12 }, frame) };

export function AdviceCard() {
  const { t } = useI18n();
  const openRoute = useOpenRoute();
  const { pictureWidth, textWidth } = useInlinePictureLayout(true);
  return (
    <ResultSurface style={styles.card}>
      <View style={styles.texts}>
        <Text role="heading" variant="title" color="onResultCard" availableWidth={textWidth}>
          {t('common.tools.pvAdvice')}
        </Text>
        <Text variant="caption" color="onResultCardSecondary">
          {t('common.home.adviceDescription')}
        </Text>
        <Button
          isCompact
          label={t('common.home.start')}
          accessibilityHint={t('common.tools.pvAdvice')}
          trailingIcon="arrow-right"
          onPress={() => openRoute('AdviceStep', { stepIndex: 0 })}
          style={styles.button}
        />
      </View>
      {pictureWidth > 0 ? (
        <Picture picture={ROOF_PICTURE} width={pictureWidth} isOnResultCard />
      ) : null}
    </ResultSurface>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0 },
  texts: { flex: 1, gap: SPACING.xs },
  button: {
    alignSelf: 'flex-start',
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.lg + 4,
    borderRadius: RADIUS.pill,
  },
});
