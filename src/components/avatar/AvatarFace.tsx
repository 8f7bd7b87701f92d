import { Image } from 'expo-image';
import { ShieldAlert } from 'lucide-react-native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { useMailContext } from '@/hooks/useMailContext';
import type { AvatarKind, ResolvedAvatar } from '@/lib/avatars/resolveAvatar';
import { reportBrokenImage } from '@/sync/avatars/avatarStore';
import { durations, fontFamilies, themes, useTheme, type Tint } from '@/theme';

import { Text } from '../Text';

interface AvatarFaceProps {
  avatar: ResolvedAvatar;
  initials: string;
  tint: Tint;
  size: number;
}

const LOGO_RADIUS_RATIO = 0.3;
/** Below this size two letters are hard to read, and an overlapping picture would cut one. */
const MIN_SIZE_FOR_TWO_INITIALS = 34;
/** Logos are designed for white, and may be dark or transparent. */
const LOGO_GROUND = themes.light.colors.background;

/** A picture fades in once. Scrolling back to it shows it without a transition. */
const shownUris = new Set<string>();

/** People are round, and companies are rounded squares. */
export function getCornerRadius(kind: AvatarKind, size: number): number {
  return size * (kind === 'logo' ? LOGO_RADIUS_RATIO : 0.5);
}

/** Draws a resolved picture. Decorative: the control around it names the person. */
export function AvatarFace({ avatar, initials, tint, size }: AvatarFaceProps): ReactElement {
  const { colors } = useTheme();
  const isForged = avatar.kind === 'forged';
  const borderRadius = getCornerRadius(avatar.kind, size);
  const backgroundColor = isForged ? colors.track : tint.fill;
  const isSmall = size < MIN_SIZE_FOR_TWO_INITIALS;
  const [firstInitial] = splitGraphemes(initials);
  const fontSize = size * (isSmall ? 0.44 : 0.37);
  const initialsText = (
    <Text
      allowFontScaling={false}
      style={[styles.initials, { color: tint.ink, fontSize, lineHeight: fontSize * 1.4 }]}
    >
      {isSmall ? firstInitial : initials}
    </Text>
  );

  return (
    <View
      aria-hidden
      testID={`avatar-${avatar.kind}`}
      style={[
        styles.frame,
        avatar.kind === 'logo' && styles.continuousCorners,
        { width: size, height: size, borderRadius, backgroundColor },
      ]}
    >
      {isForged && <ShieldAlert size={size * 0.52} color={colors.textSecondary} />}
      {avatar.kind === 'initials' && initialsText}
      {avatar.uri !== null && (
        // The key discards the previous sender's image when a list recycles the row.
        <AvatarImage key={avatar.uri} uri={avatar.uri} isLogo={avatar.kind === 'logo'}>
          {initialsText}
        </AvatarImage>
      )}
      {avatar.kind === 'logo' && (
        <View style={[styles.outline, { borderRadius, borderColor: colors.separator }]} />
      )}
    </View>
  );
}

interface AvatarImageProps {
  uri: string;
  isLogo: boolean;
  /** Shown until the image has loaded. */
  children: ReactNode;
}

function AvatarImage({ uri, isLogo, children }: AvatarImageProps): ReactElement {
  const context = useMailContext();
  const [isLoaded, setIsLoaded] = useState(false);
  const [transitionMs] = useState(() => (shownUris.has(uri) ? 0 : durations.normal));

  return (
    <>
      {!isLoaded && children}
      <Image
        testID="avatar-image"
        source={{ uri }}
        contentFit={isLogo ? 'contain' : 'cover'}
        transition={transitionMs}
        // A disk copy would outlive a contact's photo, and the permission to read it.
        cachePolicy="memory"
        accessibilityIgnoresInvertColors
        onLoad={() => {
          shownUris.add(uri);
          setIsLoaded(true);
        }}
        onError={() => reportBrokenImage(context, uri)}
        style={[styles.image, isLogo && isLoaded && { backgroundColor: LOGO_GROUND }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  continuousCorners: { borderCurve: 'continuous' },
  initials: { fontFamily: fontFamilies.title },
  image: { position: 'absolute', inset: 0 },
  outline: { position: 'absolute', inset: 0, borderWidth: 1, borderCurve: 'continuous' },
});
