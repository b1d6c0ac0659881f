import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { WebView } from './WebView';

jest.mock('react-native-webview', () => ({ WebView: 'NativeWebView' }));

const SOURCE_URI = 'file:///cache/viewer.html';

function renderNativeProps(props) {
  render(<WebView sourceUri={SOURCE_URI} {...props} />);
  return screen.root.props;
}

describe('WebView', () => {
  it('loads the local page with file access', () => {
    expect(renderNativeProps()).toMatchObject({
      source: { uri: SOURCE_URI },
      allowFileAccess: true,
    });
  });

  it.each([
    [SOURCE_URI, true],
    ['https://example.com/', false],
  ])('answers a navigation to %s with %s', (url, isAllowed) => {
    expect(renderNativeProps().onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
  });

  it('passes a message from the page as a string', () => {
    const onMessage = jest.fn();

    renderNativeProps({ onMessage }).onMessage({ nativeEvent: { data: 'ready' } });

    expect(onMessage).toHaveBeenCalledWith('ready');
  });

  it('posts a message to the page', () => {
    const ref = createRef();
    const postMessage = jest.fn();
    render(<WebView ref={ref} sourceUri={SOURCE_URI} />, {
      createNodeMock: () => ({ postMessage }),
    });

    ref.current.postMessage('open');

    expect(postMessage).toHaveBeenCalledWith('open');
  });

  it.each(['onError', 'onRenderProcessGone', 'onContentProcessDidTerminate'])(
    'reports the native %s event as an Error',
    (eventName) => {
      const onError = jest.fn();

      renderNativeProps({ onError })[eventName]({ nativeEvent: { description: 'Failed' } });

      expect(onError).toHaveBeenCalledWith(expect.any(Error));
    },
  );
});
