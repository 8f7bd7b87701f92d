import { fireEvent, render, screen } from '@testing-library/react-native';

import { HtmlView } from './HtmlView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderWebView() {
  const onLinkPress = jest.fn();
  render(
    <HtmlView
      html=""
      injectedScript=""
      height={1}
      onMessage={() => {}}
      onLinkPress={onLinkPress}
    />,
  );
  return { webViewProps: screen.root.props, onLinkPress };
}

it('loads its own document', () => {
  const { webViewProps } = renderWebView();

  expect(webViewProps.onShouldStartLoadWithRequest({ url: 'about:blank' })).toBe(true);
});

it('reports a link instead of navigating to it', () => {
  const { webViewProps, onLinkPress } = renderWebView();

  expect(webViewProps.onShouldStartLoadWithRequest({ url: 'https://example.test/' })).toBe(false);
  expect(onLinkPress).toHaveBeenCalledWith('https://example.test/');
});

it('disables link previews, which load remote pages', () => {
  expect(renderWebView().webViewProps.allowsLinkPreview).toBe(false);
});

it('replaces the web view after its content process terminates', () => {
  renderWebView();
  const terminatedView = screen.root;

  fireEvent(terminatedView, 'contentProcessDidTerminate');

  expect(screen.root === terminatedView).toBe(false);
});
