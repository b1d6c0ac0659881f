import { useImperativeHandle, useRef } from 'react';
import { WebView as NativeWebView } from 'react-native-webview';

// A URL outside originWhitelist opens in the system browser, so every URL goes to isLocalRequest.
const ALL_ORIGINS = ['*'];

function isLocalRequest({ url }) {
  return url.startsWith('file://');
}

/** Shows one local, self-contained page and exchanges strings with it. The page handles zoom. */
export function WebView({ ref, style, sourceUri, onMessage, onError }) {
  const nativeRef = useRef(null);

  useImperativeHandle(ref, () => ({
    postMessage: (message) => nativeRef.current?.postMessage(message),
  }));

  function reportProcessExit() {
    onError?.(new Error('The WebView content process terminated'));
  }

  return (
    <NativeWebView
      ref={nativeRef}
      containerStyle={style}
      source={{ uri: sourceUri }}
      originWhitelist={ALL_ORIGINS}
      allowFileAccess
      allowsLinkPreview={false}
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      setSupportMultipleWindows={false}
      // Android would apply the system font size to the text layer but not to the rendered page.
      textZoom={100}
      onShouldStartLoadWithRequest={isLocalRequest}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={({ nativeEvent }) => onError?.(new Error(nativeEvent.description))}
      onContentProcessDidTerminate={reportProcessExit}
      onRenderProcessGone={reportProcessExit}
    />
  );
}
