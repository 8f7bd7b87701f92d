import {
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { StyleSheet, useWindowDimensions, View, type ScrollView } from 'react-native';

import { useServices } from '@/services/ServicesProvider';
import { maxFontScale, radius, spacing, typography, useTheme } from '@/theme';

import { PAGE_MARGIN } from '../layout';
import { DOCUMENT_SCRIPT, type DocumentEvent } from './documentScript';
import { buildMessageDocument, type MessageContent } from './messageDocument';
import { useOpenLink } from './useOpenLink';

interface BodyDocumentProps {
  content: MessageContent;
  fontFaces: string;
  allowsRemoteContent: boolean;
  /** Shown until the document has reported its height. */
  placeholder: ReactNode;
  /** The account that a `mailto:` link composes from. */
  accountId: string;
  /** The scroll view whose content this component's parent starts at the top of. */
  scrollRef: RefObject<ScrollView | null>;
  onInteractionChange?(isActive: boolean): void;
}

/** The web view is as tall as its document, so the page around it does all vertical scrolling. */
export function BodyDocument({
  content,
  fontFaces,
  allowsRemoteContent,
  placeholder,
  accountId,
  scrollRef,
  onInteractionChange,
}: BodyDocumentProps): ReactElement {
  const { HtmlView } = useServices();
  const theme = useTheme();
  const { fontScale } = useWindowDimensions();
  const openLink = useOpenLink(accountId);
  const offsetYRef = useRef(0);
  const [height, setHeight] = useState<number | null>(null);

  const fontSize = typography.body.fontSize * Math.min(fontScale, maxFontScale.content);
  const html = useMemo(
    () => buildMessageDocument(content, { theme, fontSize, fontFaces, allowsRemoteContent }),
    [content, theme, fontSize, fontFaces, allowsRemoteContent],
  );

  function handleMessage(data: string): void {
    const event = JSON.parse(data) as DocumentEvent;
    if (event.type === 'layout') setHeight(event.height);
    else if (event.type === 'interaction') onInteractionChange?.(event.isActive);
    else if (event.type === 'link') openLink(event.url, event.text);
    else scrollRef.current?.scrollTo({ y: offsetYRef.current + event.offsetY });
  }

  return (
    <View onLayout={({ nativeEvent }) => (offsetYRef.current = nativeEvent.layout.y)}>
      {height === null && placeholder}
      <View
        style={[
          content.isDesigned ? styles.designed : styles.personal,
          height === null && styles.hidden,
        ]}
      >
        <HtmlView
          html={html}
          injectedScript={DOCUMENT_SCRIPT}
          height={height ?? 1}
          onMessage={handleMessage}
          onLinkPress={(url) => openLink(url, '')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  personal: { marginHorizontal: PAGE_MARGIN },
  designed: {
    marginHorizontal: spacing.sm,
    overflow: 'hidden',
    borderRadius: radius.input,
    borderCurve: 'continuous',
  },
  hidden: { opacity: 0 },
});
