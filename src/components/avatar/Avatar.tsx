import { useMemo, type ReactElement } from 'react';

import { useAvatar } from '@/hooks/useAvatar';
import { useSettings } from '@/hooks/useSettings';
import { getColorSeed, getInitials } from '@/lib/avatars/initials';
import type { AvatarPerson, SenderFacts } from '@/lib/avatars/resolveAvatar';
import { useTheme } from '@/theme';

import { AvatarFace } from './AvatarFace';

export const ROW_AVATAR_SIZE = 46;

/** A sender with the facts of the message on display. A recipient has only an `address`. */
export interface SenderProps extends SenderFacts {
  address: Pick<AvatarPerson, 'name' | 'email'>;
}

interface AvatarProps extends SenderProps {
  size?: number;
}

/** Renders nothing while "Show avatars" is off. */
export function Avatar(props: AvatarProps): ReactElement | null {
  return useSettings().showAvatars ? <VisibleAvatar {...props} /> : null;
}

/** For a parent that has already checked "Show avatars". */
export function VisibleAvatar({
  address: { name, email },
  size = ROW_AVATAR_SIZE,
  ...facts
}: AvatarProps): ReactElement {
  const { tints } = useTheme();
  const avatar = useAvatar({ email, ...facts });
  const { initials, colorSeed } = useMemo(
    () => ({ initials: getInitials({ name, email }), colorSeed: getColorSeed({ name, email }) }),
    [name, email],
  );
  const palette = Object.values(tints);
  const tint = palette[colorSeed % palette.length] ?? tints.blue;

  return <AvatarFace avatar={avatar} initials={initials} tint={tint} size={size} />;
}
