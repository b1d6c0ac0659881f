import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useI18n, useServices } from '../providers/ServicesProvider';
import { RADIUS } from '../theme/metrics';
import { createStylesHook } from '../theme/useTheme';

/** The scanned photo. It stays an empty tile if the system has cleared the file from the cache. */
export function LabelPhoto({ imageUri, resizeMode = 'cover', style }) {
  const { t } = useI18n();
  const { files } = useServices();
  const styles = useStyles();
  const [displayUri, setDisplayUri] = useState(null);

  useEffect(() => {
    files.getDisplayUri(imageUri).then(setDisplayUri, () => setDisplayUri(null));
  }, [files, imageUri]);

  return (
    <View accessible role="img" aria-label={t('scan.photo')} style={[styles.tile, style]}>
      {displayUri ? (
        <Image
          source={{ uri: displayUri }}
          resizeMode={resizeMode}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: { backgroundColor: colors.resultCard, borderRadius: RADIUS.tile, overflow: 'hidden' },
}));
