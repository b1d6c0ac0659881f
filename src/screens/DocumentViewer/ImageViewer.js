import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useI18n, useServices } from '../../components/providers/ServicesProvider';
import { ScreenFrame } from '../../components/Screen';
import { Text } from '../../components/Text';
import { describeDocument } from '../../services/documents/describeDocument';
import { getContentFileName } from '../../services/documents/documentFiles';
import { FIT_ZOOM } from '../../services/documents/zoom';
import { useImageZoom } from './useImageZoom';
import { ViewerSurface } from './ViewerSurface';
import { ZoomToolbar } from './ZoomToolbar';

async function loadImage(files, fileName) {
  const uri = await files.getDisplayUri(files.getStoredUri(fileName));
  return new Promise((resolve, reject) => {
    Image.getSize(uri, (width, height) => resolve({ uri, aspectRatio: width / height }), reject);
  });
}

export function ImageViewer({ userDocument, menuAction, notice, onError }) {
  const i18n = useI18n();
  const { files } = useServices();
  const fileName = getContentFileName(userDocument);
  const [{ uri, aspectRatio }, setImage] = useState({ uri: null, aspectRatio: 1 });
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const { gesture, imageStyle, zoom, changeZoom } = useImageZoom({ viewport, aspectRatio });
  const isLoading = uri === null;

  useEffect(() => {
    loadImage(files, fileName).then(setImage, onError);
  }, [fileName, files, onError]);

  return (
    <ScreenFrame
      title={userDocument.title}
      actions={[menuAction]}
      pinned={notice}
      footer={
        <ZoomToolbar
          zoom={zoom}
          minZoom={FIT_ZOOM}
          isDisabled={isLoading}
          onZoomChange={changeZoom}
        >
          <Text variant="note" color="textSecondary">
            {describeDocument(userDocument, i18n)}
          </Text>
        </ZoomToolbar>
      }
    >
      <ViewerSurface
        isLoading={isLoading}
        onLayout={(event) => setViewport(event.nativeEvent.layout)}
      >
        {isLoading ? null : (
          <GestureDetector gesture={gesture}>
            <View collapsable={false} style={styles.fill}>
              <Animated.View style={[styles.fill, imageStyle]}>
                <Image
                  accessible
                  role="img"
                  aria-label={userDocument.title}
                  source={{ uri }}
                  resizeMode="contain"
                  // Android would decode a local file at the size of the view, which blurs on zoom.
                  resizeMethod="none"
                  style={styles.fill}
                />
              </Animated.View>
            </View>
          </GestureDetector>
        )}
      </ViewerSurface>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
