import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { useI18n } from '../../components/providers/ServicesProvider';
import { SPACING } from '../../components/theme/metrics';
import { clampZoom, MAX_ZOOM, MIN_ZOOM } from '../../services/documents/zoom';

const ZOOM_STEP = 1.5;

/** The zoom buttons, for a user with one free hand, after children. */
export function ZoomToolbar({ zoom, isDisabled, onZoomChange, children }) {
  const { t } = useI18n();
  return (
    <View style={styles.toolbar}>
      <View style={styles.leading}>{children}</View>
      <IconButton
        isFilled
        icon="magnify-minus-outline"
        label={t('documents.viewer.zoomOut')}
        isDisabled={isDisabled || zoom <= MIN_ZOOM}
        onPress={() => onZoomChange(clampZoom(zoom / ZOOM_STEP))}
      />
      <IconButton
        isFilled
        icon="magnify-plus-outline"
        label={t('documents.viewer.zoomIn')}
        isDisabled={isDisabled || zoom >= MAX_ZOOM}
        onPress={() => onZoomChange(clampZoom(zoom * ZOOM_STEP))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  leading: { flex: 1, alignItems: 'flex-start' },
});
