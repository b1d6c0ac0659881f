import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

/** The object that react-native-webview injects into its page. */
const BRIDGE_SCRIPT =
  '<script>window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(String(message), "*") };</script>';
const IFRAME_STYLE = { width: '100%', height: '100%', border: 0, position: 'absolute' };

/** Returns a stand-in for WebView that loads the page in an iframe. */
export function createIframeWebView({ faults, files }) {
  async function loadPage(iframe, sourceUri) {
    faults.throwIfFailing('webViewFails');
    iframe.srcdoc = BRIDGE_SCRIPT + (await files.readText(sourceUri));
  }

  return function WebView({ ref, style, sourceUri, onMessage, onError }) {
    const iframeRef = useRef(null);
    const reportError = useEffectEvent((error) => onError?.(error));
    const forwardMessage = useEffectEvent((event) => {
      if (event.source === iframeRef.current?.contentWindow) {
        onMessage(event.data);
      }
    });

    useEffect(() => {
      const listener = (event) => forwardMessage(event);
      window.addEventListener('message', listener);
      loadPage(iframeRef.current, sourceUri).catch((error) => reportError(error));
      return () => window.removeEventListener('message', listener);
    }, [sourceUri]);

    useImperativeHandle(ref, () => ({
      postMessage: (message) => iframeRef.current?.contentWindow.postMessage(message, '*'),
    }));

    return (
      <View style={style}>
        <iframe ref={iframeRef} title="WebView" style={IFRAME_STYLE} />
      </View>
    );
  };
}
