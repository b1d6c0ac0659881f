import { View } from 'react-native';
import { useLayout } from '../../components/hooks/useLayout';
import { Icon } from '../../components/Icon';
import { useI18n } from '../../components/providers/ServicesProvider';
import { Text } from '../../components/Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../components/theme/metrics';
import { createStylesHook } from '../../components/theme/useTheme';
import { Touchable } from '../../components/Touchable';

const SHUTTER_SIZE = 80;

function SideControl({ icon, label, isLabelShown, isActive = false, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} {...touchableProps} style={styles.sideControl}>
      <View style={[styles.iconCircle, isActive && styles.activeIconCircle]}>
        <Icon name={icon} size={24} color={isActive ? 'onPrimary' : 'text'} />
      </View>
      {isLabelShown ? (
        <Text variant="caption" color="textSecondary" style={styles.label}>
          {label}
        </Text>
      ) : null}
    </Touchable>
  );
}

export function CameraControls({
  isCameraReady,
  isBusy,
  isTorchOn,
  onPickPhoto,
  onTakePhoto,
  onToggleTorch,
}) {
  const { t } = useI18n();
  const { contentWidth, getLongestWordWidth } = useLayout();
  const styles = useStyles();
  const labelWidth = getLongestWordWidth([t('scan.fromPhotos'), t('scan.torch')], 'caption');
  const areLabelsShown = labelWidth <= (contentWidth - SHUTTER_SIZE) / 2;

  return (
    <View style={styles.controls}>
      <SideControl
        icon="image-outline"
        label={t('scan.fromPhotos')}
        isLabelShown={areLabelsShown}
        isDisabled={isBusy}
        onPress={onPickPhoto}
      />
      <Touchable
        aria-label={t('scan.takePhoto')}
        isDisabled={!isCameraReady || isBusy}
        onPress={onTakePhoto}
        style={styles.shutterRing}
      >
        <View style={styles.shutter} />
      </Touchable>
      <SideControl
        role="switch"
        aria-checked={isTorchOn}
        icon="flashlight"
        label={t('scan.torch')}
        isLabelShown={areLabelsShown}
        isActive={isTorchOn}
        isDisabled={!isCameraReady}
        onPress={onToggleTorch}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  controls: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.sm },
  sideControl: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  iconCircle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
  },
  activeIconCircle: { backgroundColor: colors.primary },
  label: { textAlign: 'center' },
  shutterRing: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 4,
    borderColor: colors.text,
  },
  shutter: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
