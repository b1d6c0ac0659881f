import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { useI18n } from '../../components/providers/ServicesProvider';
import { SPACING } from '../../components/theme/metrics';
import { clampZoom, MAX_ZOOM, ZOOM_STEP } from '../../services/documents/zoom';

/** The zoom buttons, for a user with one free hand, after children. */
export function ZoomToolbar({ zoom, minZoom, isDisabled, onZoomChange, children }) {
  const { t } = useI18n();
  return (
    <View style={styles.toolbar}>
      <View style={styles.leading}>{children}</View>
      <IconButton
        isFilled
        icon="magnify-minus-outline"
        label={t('documents.viewer.zoomOut')}
        isDisabled={isDisabled || zoom <= minZoom}
        onPress={() => onZoomChange(clampZoom(zoom / ZOOM_STEP, minZoom))}
      />
      <IconButton
        isFilled
        icon="magnify-plus-outline"
        label={t('documents.viewer.zoomIn')}
        isDisabled={isDisabled || zoom >= MAX_ZOOM}
        onPress={() => onZoomChange(clampZoom(zoom * ZOOM_STEP, minZoom))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  leading: { flex: 1, alignItems: 'flex-start' },
});
