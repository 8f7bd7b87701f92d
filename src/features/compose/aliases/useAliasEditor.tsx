import { CHANGE_FAILURE_TOAST } from '@/components/overlay/commonToasts';
import { useDialogs } from '@/components/overlay/DialogProvider';
import { useToast } from '@/components/overlay/ToastProvider';
import { useMailContext } from '@/hooks/useMailContext';
import type { Identity } from '@/lib/compose/types';
import { deleteAlias, saveAlias, setDefaultSender } from '@/sync/aliases';

import { AliasForm } from './AliasForm';

interface AliasEditor {
  addAlias(): Promise<void>;
  editAlias(alias: Identity): Promise<void>;
  makeDefault(identity: Identity): Promise<void>;
}

export function useAliasEditor(mainIdentity: Identity, aliases: Identity[]): AliasEditor {
  const context = useMailContext();
  const dialogs = useDialogs();
  const showToast = useToast();
  const { accountId } = mainIdentity;

  function reportFailure(): void {
    showToast(CHANGE_FAILURE_TOAST);
  }

  async function removeAlias(alias: Identity, aliasId: string): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Remove this alias?',
      message: `You’ll no longer be able to send from ${alias.email}. Mail to it still arrives.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await deleteAlias(context, aliasId).catch(reportFailure);
  }

  async function showForm(alias?: Identity): Promise<void> {
    const aliasId = alias?.aliasId ?? undefined;
    await dialogs.present({
      title: alias ? 'Edit alias' : 'Add alias',
      renderContent: (close) => (
        <AliasForm
          initialValues={{ name: (alias ?? mainIdentity).name, email: alias?.email ?? '' }}
          otherIdentities={[mainIdentity, ...aliases].filter((identity) => identity !== alias)}
          onSave={(values) =>
            saveAlias(context, { ...values, accountId, id: aliasId }).then(close, reportFailure)
          }
          onRemove={alias && aliasId ? () => removeAlias(alias, aliasId) : undefined}
        />
      ),
    });
  }

  return {
    addAlias: () => showForm(),
    editAlias: showForm,
    makeDefault: ({ aliasId }) =>
      setDefaultSender(context, accountId, aliasId).catch(reportFailure),
  };
}
