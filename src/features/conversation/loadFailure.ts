import {
  CloudAlert,
  FileWarning,
  KeyRound,
  MailX,
  WifiOff,
  type LucideIcon,
} from 'lucide-react-native';

import { GatewayError, requiresSignIn } from '@/api/errors';

export interface LoadFailure {
  icon: LucideIcon;
  title: string;
  message: string;
  recovery: 'retry' | 'signIn' | null;
}

/** Says why a message or a file did not download, and what the user can do. */
export function describeLoadFailure(
  error: unknown,
  isOnline: boolean,
  noun: 'message' | 'file',
): LoadFailure {
  const code = error instanceof GatewayError ? error.code : undefined;
  if (code === 'size_limit_exceeded' || code === 'mime_depth_exceeded') {
    const reason = code === 'size_limit_exceeded' ? 'large' : 'complex';
    const title = `This ${noun} is too ${reason} to open`;
    const message = 'You can still open it on your provider’s website.';
    return { icon: FileWarning, title, message, recovery: null };
  }
  if (!isOnline) {
    const message = `This ${noun} isn’t on your phone yet. Connect to download it.`;
    return { icon: WifiOff, title: 'You’re offline', message, recovery: 'retry' };
  }
  if (requiresSignIn(code)) {
    const message = `Sign in to this account again to download the ${noun}.`;
    return { icon: KeyRound, title: 'You’re signed out', message, recovery: 'signIn' };
  }
  if (code === 'message_not_found') {
    const message = 'It may have been moved or deleted on another device.';
    return { icon: MailX, title: `This ${noun} isn’t on the server`, message, recovery: 'retry' };
  }
  const message = 'Your mail server didn’t answer. Try again in a moment.';
  return { icon: CloudAlert, title: `Couldn’t load this ${noun}`, message, recovery: 'retry' };
}
