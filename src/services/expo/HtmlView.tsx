import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { HtmlViewProps } from '../types';

const DOCUMENT_URL = 'about:blank';
const BRIDGE_SCRIPT = 'window.postToApp = (data) => window.ReactNativeWebView.postMessage(data);';

export function HtmlView({
  html,
  injectedScript,
  height,
  onMessage,
  onLinkPress,
}: HtmlViewProps): ReactElement {
  const [terminationCount, setTerminationCount] = useState(0);
  const source = useMemo(() => ({ html }), [html]);

  function shouldStartLoad({ url }: { url: string }): boolean {
    if (url.startsWith(DOCUMENT_URL)) return true;
    onLinkPress(url);
    return false;
  }

  return (
    <WebView
      // WKWebView's reload() requests about:blank and loses `html`, so a new view replaces it.
      key={terminationCount}
      source={source}
      style={[styles.webView, { height }]}
      containerStyle={styles.container}
      injectedJavaScript={`${BRIDGE_SCRIPT}\n${injectedScript}\n;true;`}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      // A URL outside the whitelist would open through Linking without reaching the callback.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={shouldStartLoad}
      onOpenWindow={(event) => onLinkPress(event.nativeEvent.targetUrl)}
      onContentProcessDidTerminate={() => setTerminationCount(terminationCount + 1)}
      // A link preview would load the remote page on a long press.
      allowsLinkPreview={false}
      dataDetectorTypes="none"
      incognito
      bounces={false}
      decelerationRate="normal"
      overScrollMode="never"
      showsVerticalScrollIndicator={false}
      automaticallyAdjustContentInsets={false}
      setDisplayZoomControls={false}
    />
  );
}

const styles = StyleSheet.create({
  container: { flex: 0 },
  webView: { flex: 0, backgroundColor: 'transparent' },
});
