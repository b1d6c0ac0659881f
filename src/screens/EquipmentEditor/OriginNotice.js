import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { useLayout } from '../../components/hooks/useLayout';
import { Icon } from '../../components/Icon';
import { useI18n } from '../../components/providers/ServicesProvider';
import { LabelPhoto } from '../../components/scan/LabelPhoto';
import { Text } from '../../components/Text';
import { RADIUS, SPACING } from '../../components/theme/metrics';
import { createStylesHook } from '../../components/theme/useTheme';
import { Touchable } from '../../components/Touchable';

const MIN_TEXT_WIDTH = 150;

function LabelCard({ imageUri, valueCount }) {
  const { t } = useI18n();
  const { fontScale } = useLayout();
  const styles = useStyles();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const hasValues = valueCount > 0;

  return (
    <Card style={styles.card}>
      {imageUri ? (
        <Touchable
          aria-label={t('scan.photo')}
          aria-expanded={isEnlarged}
          onPress={() => setIsEnlarged(!isEnlarged)}
          style={isEnlarged ? styles.enlargedPhoto : styles.thumbnail}
        >
          <LabelPhoto
            imageUri={imageUri}
            resizeMode={isEnlarged ? 'contain' : 'cover'}
            style={StyleSheet.absoluteFill}
          />
          <View style={styles.zoomBadge}>
            <Icon
              name={isEnlarged ? 'arrow-collapse' : 'arrow-expand'}
              size={14}
              color="onResultCard"
            />
          </View>
        </Touchable>
      ) : null}
      <View accessible style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <Text variant="bodyStrong">
          {hasValues
            ? t('equipment.editor.valuesRead', { count: valueCount })
            : t('equipment.editor.noValuesRead')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {hasValues ? t('equipment.editor.compareMessage') : t('equipment.editor.noValuesMessage')}
        </Text>
      </View>
    </Card>
  );
}

/** Says where the editor's initial values come from. */
export const OriginNotice = memo(function OriginNotice({ params, labelValueCount }) {
  const { t } = useI18n();
  const { labelText, imageUri, imported, copyOf } = params;
  if (labelText) {
    return <LabelCard imageUri={imageUri} valueCount={labelValueCount} />;
  }
  if (imported) {
    return (
      <Banner
        tone="electrical"
        icon="tray-arrow-down"
        title={imported.source.title}
        message={t('equipment.editor.importedMessage')}
      />
    );
  }
  return copyOf ? (
    <Banner tone="electrical" icon="content-copy" message={t('equipment.editor.copyMessage')} />
  ) : null;
});

const useStyles = createStylesHook((colors) => ({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', padding: SPACING.md },
  thumbnail: { width: 76, height: 76 },
  enlargedPhoto: { width: '100%', aspectRatio: 1 },
  zoomBadge: {
    position: 'absolute',
    right: SPACING.xs,
    bottom: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.backdrop,
  },
  texts: { flexGrow: 1, maxWidth: '100%' },
}));
