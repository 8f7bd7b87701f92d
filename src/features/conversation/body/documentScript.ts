/** What `DOCUMENT_SCRIPT` posts. A message's own scripts never run, so nothing else can. */
export type DocumentEvent =
  | { type: 'layout'; height: number }
  /** `isActive` is true while the document is zoomed or has a selection, and so needs drags. */
  | { type: 'interaction'; isActive: boolean }
  /** A link to a `#fragment` was pressed. `offsetY` is its target's position in the document. */
  | { type: 'anchor'; offsetY: number }
  | { type: 'link'; url: string; text: string };

/** Lightens dark text and dims light backgrounds, and keeps their hues, which may carry meaning. */
const ADAPT_COLORS = `
  function parseColor(value) {
    const [red, green, blue, alpha = 1] = (value.match(/[\\d.]+/g) || []).map(Number);
    const brightness = (0.299 * red + 0.587 * green + 0.114 * blue) / 255;
    return { channels: [red, green, blue], alpha, brightness };
  }

  function adaptColors() {
    const elements = [document.body, ...content.querySelectorAll('*')];
    const styles = elements.map((element) => {
      const { color, backgroundColor } = getComputedStyle(element);
      return { element, textColor: parseColor(color), background: parseColor(backgroundColor) };
    });
    for (const { element, textColor, background } of styles) {
      if (textColor.brightness < 0.55) {
        const isGray = Math.max(...textColor.channels) - Math.min(...textColor.channels) < 40;
        const lightenChannel = (channel) => (isGray ? Math.max(245 - channel, 160) : 150 + channel * 0.41);
        element.style.setProperty('color', 'rgb(' + textColor.channels.map(lightenChannel) + ')', 'important');
      }
      if (background.alpha > 0.5 && background.brightness > 0.4) {
        const alpha = background.brightness > 0.97 ? 0 : 0.2;
        const value = 'rgba(' + background.channels + ',' + alpha + ')';
        element.style.setProperty('background-color', value, 'important');
      }
    }
  }
`;

/** Scales content that is wider than the screen, then reports the document's height. */
const FIT_CONTENT = `
  function fitContent() {
    content.style.width = '';
    const availableWidth = frame.clientWidth;
    if (availableWidth === 0) return;
    const contentWidth = Math.max(content.scrollWidth, availableWidth);
    const scale = availableWidth / contentWidth;
    content.style.width = scale < 1 ? contentWidth + 'px' : '';
    content.style.transform = scale < 1 ? 'scale(' + scale + ')' : '';
    frame.style.height = Math.ceil(content.scrollHeight * scale) + 'px';
    postEvent({ type: 'layout', height: document.body.offsetHeight });
  }
`;

/**
 * Runs in the message's web view. It is source text because Hermes compiles functions to bytecode,
 * which cannot be sent there.
 */
export const DOCUMENT_SCRIPT = `(() => {
  const frame = document.querySelector('braid-frame');
  const content = document.querySelector('braid-content');
  const postEvent = (event) => window.postToApp(JSON.stringify(event));
  ${ADAPT_COLORS}
  ${FIT_CONTENT}

  function reportInteraction() {
    const isActive = visualViewport.scale > 1.01 || !document.getSelection().isCollapsed;
    postEvent({ type: 'interaction', isActive });
  }

  function reportAnchor(name) {
    const target = document.getElementById(name) || document.getElementsByName(name)[0];
    if (!target) return;
    target.closest('details')?.setAttribute('open', '');
    postEvent({ type: 'anchor', offsetY: target.getBoundingClientRect().top });
  }

  function reportLink(event) {
    const link = event.target.closest('a[href]');
    if (!link) return;
    event.preventDefault();
    const href = link.getAttribute('href');
    if (href.startsWith('#')) reportAnchor(href.slice(1));
    else postEvent({ type: 'link', url: link.href, text: link.innerText });
  }

  if (frame.hasAttribute('data-adapts-colors')) adaptColors();
  fitContent();
  reportInteraction();
  new ResizeObserver(() => requestAnimationFrame(fitContent)).observe(content);
  document.addEventListener('load', fitContent, true);
  document.addEventListener('toggle', fitContent, true);
  document.addEventListener('click', reportLink);
  document.addEventListener('selectionchange', reportInteraction);
  visualViewport.addEventListener('resize', reportInteraction);
})();`;
