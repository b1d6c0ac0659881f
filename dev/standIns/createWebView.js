import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

function createBlankPage() {
  return { receiveMessage() {} };
}

/**
 * Returns a stand-in for WebView. On each load it calls
 * createPage({ sourceUri, postMessage }), which returns { receiveMessage(message) }:
 * postMessage sends a string to the app, and receiveMessage gets the app's strings.
 * As over the native bridge, delivery is asynchronous and ends when the view unmounts.
 */
export function createWebView({ faults, createPage = createBlankPage }) {
  return function WebView({ ref, style, sourceUri, onMessage, onError }) {
    const pageRef = useRef(null);
    const reportMessage = useEffectEvent((message) => onMessage(message));
    const reportError = useEffectEvent((error) => onError?.(error));

    useEffect(() => {
      if (faults.shouldFail('webViewFails')) {
        reportError(new Error('Injected fault: webViewFails'));
        return undefined;
      }
      let isLoaded = true;
      pageRef.current = createPage({
        sourceUri,
        async postMessage(message) {
          await Promise.resolve();
          if (isLoaded) {
            reportMessage(message);
          }
        },
      });
      return () => {
        isLoaded = false;
        pageRef.current = null;
      };
    }, [sourceUri]);

    useImperativeHandle(ref, () => ({
      postMessage(message) {
        Promise.resolve().then(() => pageRef.current?.receiveMessage(message));
      },
    }));

    return <View testID="web-view" style={style} />;
  };
}
