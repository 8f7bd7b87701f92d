import type { ReactElement } from 'react';

import { AccountAvatar, type AvatarAccount } from './AccountAvatar';
import { EditablePicture, LARGE_AVATAR_SIZE } from './EditablePicture';

export function AccountPictureEditor({ account }: { account: AvatarAccount }): ReactElement {
  return (
    <EditablePicture email={account.email}>
      <AccountAvatar account={account} size={LARGE_AVATAR_SIZE} />
    </EditablePicture>
  );
}
