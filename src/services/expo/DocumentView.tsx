import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import type { DocumentViewProps } from '../types';

/** Previews a local PDF with WKWebView. The file comes from a stranger, so no script runs. */
export function DocumentView({ uri }: DocumentViewProps): ReactElement {
  return (
    <WebView
      source={{ uri }}
      originWhitelist={['*']}
      allowingReadAccessToURL={uri}
      onShouldStartLoadWithRequest={({ url }) => url.startsWith('file:')}
      javaScriptEnabled={false}
      allowsLinkPreview={false}
      incognito
    />
  );
}
