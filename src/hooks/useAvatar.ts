import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import {
  getLogoDomain,
  resolveAvatar,
  type AvatarPerson,
  type ResolvedAvatar,
} from '@/lib/avatars/resolveAvatar';
import { getAvatarStore, requestLogo, type AvatarState } from '@/sync/avatars/avatarStore';

import { useMailContext } from './useMailContext';

/** Re-renders only when the value that `selector` returns changes. */
export function useAvatarState<Value>(selector: (state: AvatarState) => Value): Value {
  return useStore(getAvatarStore(useMailContext()), useShallow(selector));
}

/** Resolves the picture of `person`, and asks for the company logo if one could be shown. */
export function useAvatar(person: AvatarPerson): ResolvedAvatar {
  const context = useMailContext();
  const avatar = useAvatarState((state) => resolveAvatar(person, state));
  const logoDomain =
    avatar.kind === 'initials' || avatar.kind === 'logo' ? getLogoDomain(person) : null;

  useEffect(() => {
    if (logoDomain !== null) requestLogo(context, logoDomain);
  }, [context, logoDomain]);

  return avatar;
}
