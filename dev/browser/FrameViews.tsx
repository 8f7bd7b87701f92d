import { type MouseEvent, type ReactNode, useEffect, useRef } from 'react';

import type { DocumentViewProps, HtmlViewProps } from '@/services/types';

/**
 * A policy in a meta element applies only to what follows it. A script placed first therefore
 * runs, like a web view's injected script, while the document's own scripts stay blocked.
 */
function prependScript(html: string, injectedScript: string): string {
  const script = `<script>
    window.postToApp = (data) => parent.postMessage(data, '*');
    addEventListener('load', () => { ${injectedScript}\n });
  </script>`;
  return html.replace(/^\s*(<!doctype[^>]*>)?/i, (doctype) => doctype + script);
}

/**
 * Stands in for the web view. On a phone, touches on a web view also reach the app's gestures; an
 * iframe would keep them, so it ignores the pointer and receives only forwarded clicks.
 */
export function FrameHtmlView(props: HtmlViewProps): ReactNode {
  const { html, injectedScript, height, onMessage, onLinkPress } = props;
  const frameRef = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    function handleMessage(event: MessageEvent<string>): void {
      if (event.source === frameRef.current?.contentWindow) onMessage(event.data);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  function forwardClick({ clientX, clientY, currentTarget }: MouseEvent): void {
    const frameDocument = frameRef.current?.contentDocument;
    const { left, top } = currentTarget.getBoundingClientRect();
    const target = frameDocument?.elementFromPoint(clientX - left, clientY - top);
    if (!frameDocument || !target) return;

    function interceptNavigation(event: Event): void {
      const href = target?.closest('a[href]')?.getAttribute('href');
      if (!href || event.defaultPrevented) return;
      event.preventDefault();
      onLinkPress(href);
    }
    frameDocument.defaultView?.addEventListener('click', interceptNavigation);
    target.dispatchEvent(new PointerEvent('click', { bubbles: true, cancelable: true }));
    frameDocument.defaultView?.removeEventListener('click', interceptNavigation);
  }

  return (
    <div style={{ height }} onClick={forwardClick}>
      <iframe
        ref={frameRef}
        title="Message body"
        srcDoc={prependScript(html, injectedScript)}
        style={{ display: 'block', width: '100%', height, border: 0, pointerEvents: 'none' }}
      />
    </div>
  );
}

export function FrameDocumentView({ uri }: DocumentViewProps): ReactNode {
  return <iframe title="Document" src={`${uri}#toolbar=0`} style={{ flex: 1, border: 0 }} />;
}
