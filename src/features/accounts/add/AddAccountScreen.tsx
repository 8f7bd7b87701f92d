import type { ReactElement } from 'react';

import { useProviders } from '../useProviders';
import { findAccountKind } from './accountKind';
import { AddAccountForm } from './AddAccountForm';
import { ProviderPickerScreen } from './ProviderPickerScreen';

/** `kindId` is a provider's id, OTHER_IMAP_ID or OTHER_POP_ID. An unknown one shows the picker. */
export function AddAccountScreen({ kindId }: { kindId: string }): ReactElement {
  const kind = findAccountKind(kindId, useProviders().data ?? []);
  return kind ? <AddAccountForm kind={kind} /> : <ProviderPickerScreen />;
}
