import { StyleSheet, View } from 'react-native';
import { COMPASS_POINTS, getCompassPoint } from '../../services/climate/compass';
import { drawCompassDial, getDialPosition } from '../../services/drawings/drawCompassDial';
import { Picture } from '../charts/Picture';
import { useI18n } from '../providers/ServicesProvider';
import { Text } from '../Text';
import { MIN_TOUCH_SIZE } from '../theme/metrics';
import { Touchable } from '../Touchable';

const DIAL_SIZE = 180;
const MAX_LABEL_WIDTH = 32;

/** The eight compass points as radio buttons around a panel. azimuthDeg may be null. */
export function CompassDial({ label, azimuthDeg, onChange }) {
  const { t } = useI18n();
  const markerAzimuthDeg = azimuthDeg === null ? null : getCompassPoint(azimuthDeg).azimuthDeg;
  return (
    <View role="radiogroup" aria-label={label}>
      <Picture
        picture={{ draw: (frame) => drawCompassDial({ azimuthDeg, markerAzimuthDeg }, frame) }}
        width={DIAL_SIZE}
      />
      {COMPASS_POINTS.map((point) => {
        const { x, y } = getDialPosition(point.azimuthDeg, DIAL_SIZE);
        const isSelected = point.azimuthDeg === markerAzimuthDeg;
        return (
          <Touchable
            key={point.azimuthDeg}
            role="radio"
            aria-label={t(point.nameKey)}
            aria-checked={isSelected}
            onPress={() => onChange(point.azimuthDeg)}
            style={[styles.point, { left: x - MIN_TOUCH_SIZE / 2, top: y - MIN_TOUCH_SIZE / 2 }]}
          >
            <Text
              variant="captionStrong"
              color={isSelected ? 'onPrimary' : 'text'}
              availableWidth={MAX_LABEL_WIDTH}
            >
              {t(point.abbreviationKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  point: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
