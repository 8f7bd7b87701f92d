import { BookUser } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { useAvatarState } from '@/hooks/useAvatar';
import { useMailContext } from '@/hooks/useMailContext';
import type { ContactsPermission } from '@/services/types';
import { requestContactPhotos } from '@/sync/avatars/contactPhotos';
import { runInBackground } from '@/sync/context';

import { ListRow } from '../ListRow';
import { useDialogs } from '../overlay/DialogProvider';

const PERMISSION_LABELS: Record<ContactsPermission, string> = {
  undetermined: 'Set up',
  granted: 'Allowed',
  limited: 'Limited',
  denied: 'Not allowed',
};

const PERMISSION_EXPLANATIONS = {
  granted: 'Braid shows photos from your contacts. You can turn this off in your phone’s Settings.',
  limited:
    'Braid shows photos only for the contacts you picked. You can pick more in your phone’s Settings.',
  denied: 'To see your contacts’ photos, allow Contacts for Braid in your phone’s Settings.',
};

/** Asks for access once. After that, only the system settings can change it. */
export function ContactPhotosRow(): ReactElement {
  const context = useMailContext();
  const dialogs = useDialogs();
  const permission = useAvatarState((state) => state.contactsPermission ?? 'undetermined');

  async function changePermission() {
    if (permission === 'undetermined') return requestContactPhotos(context);
    const isConfirmed = await dialogs.confirm({
      title: 'Contact photos',
      message: PERMISSION_EXPLANATIONS[permission],
      confirmLabel: 'Open Settings',
    });
    if (isConfirmed) await context.services.system.openAppSettings();
  }

  return (
    <ListRow
      title="Contact photos"
      icon={BookUser}
      hue="orange"
      value={PERMISSION_LABELS[permission]}
      onPress={() => runInBackground(changePermission())}
    />
  );
}
