import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAvatar } from '@/hooks/useAvatar';
import { useSettings } from '@/hooks/useSettings';
import { getSenderFacts, type AvatarPerson } from '@/lib/avatars/resolveAvatar';
import { useTheme } from '@/theme';

import { ROW_AVATAR_SIZE, VisibleAvatar } from './Avatar';
import { getCornerRadius } from './AvatarFace';

interface ThreadAvatarProps {
  /** Newest first. The user is drawn only if nobody else took part. */
  people: (AvatarPerson & { isSelf?: boolean })[];
  size?: number;
  /** The colour behind the row, which separates the two pictures. */
  ringColor?: string;
}

/** The largest ratio at which the front picture leaves the rear one's initial uncovered. */
const PAIR_SIZE_RATIO = 0.62;
const RING_WIDTH = 2;
const NOBODY: AvatarPerson = { email: '' };

/** One picture, or two that overlap with the newest in front. */
export function ThreadAvatar({
  people,
  size = ROW_AVATAR_SIZE,
  ringColor,
}: ThreadAvatarProps): ReactElement | null {
  const { colors } = useTheme();
  const { showAvatars } = useSettings();
  if (!showAvatars) return null;

  const [newest = people[0] ?? NOBODY, previous] = people.filter((person) => !person.isSelf);
  if (previous === undefined) return <PersonAvatar person={newest} size={size} />;

  const pairSize = Math.round(size * PAIR_SIZE_RATIO);
  return (
    <View testID="avatar-pair" style={{ width: size, height: size }}>
      <PersonAvatar person={previous} size={pairSize} />
      <FrontAvatar person={newest} size={pairSize} ringColor={ringColor ?? colors.background} />
    </View>
  );
}

interface PersonAvatarProps {
  person: AvatarPerson;
  size: number;
}

function FrontAvatar({
  person,
  size,
  ringColor,
}: PersonAvatarProps & { ringColor: string }): ReactElement {
  const borderRadius = getCornerRadius(useAvatar(person).kind, size) + RING_WIDTH;
  return (
    <View style={[styles.front, { borderRadius, backgroundColor: ringColor }]}>
      <PersonAvatar person={person} size={size} />
    </View>
  );
}

function PersonAvatar({ person, size }: PersonAvatarProps): ReactElement {
  return <VisibleAvatar address={person} {...getSenderFacts(person)} size={size} />;
}

const styles = StyleSheet.create({
  front: {
    position: 'absolute',
    right: -RING_WIDTH,
    bottom: -RING_WIDTH,
    padding: RING_WIDTH,
  },
});
