import { router } from 'expo-router';
import { ArrowDown, ArrowUp, ArrowUpDown, Check, Plus } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { requiresSignIn } from '@/api/errors';
import { AccountDot } from '@/components/AccountDot';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { useAccounts } from '@/hooks/useAccounts';
import { useMailContext } from '@/hooks/useMailContext';
import { reorderAccounts } from '@/sync/accounts';
import { getAccountColor } from '@/theme';

interface MoveButtonsProps {
  accountName: string;
  index: number;
  accountCount: number;
  onMove(newIndex: number): void;
}

function MoveButtons({ accountName, index, accountCount, onMove }: MoveButtonsProps): ReactElement {
  return (
    <View style={styles.moveButtons}>
      <IconButton
        icon={ArrowUp}
        label={`Move ${accountName} up`}
        variant="plain"
        disabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon={ArrowDown}
        label={`Move ${accountName} down`}
        variant="plain"
        disabled={index === accountCount - 1}
        onPress={() => onMove(index + 1)}
      />
    </View>
  );
}

export function AccountsSection({ onSaveError }: { onSaveError(): void }): ReactElement {
  const context = useMailContext();
  const accounts = useAccounts().data ?? [];
  const [isReordering, setIsReordering] = useState(false);

  function moveAccount(accountId: string, newIndex: number): void {
    const accountIds = accounts.map(({ id }) => id).filter((id) => id !== accountId);
    accountIds.splice(newIndex, 0, accountId);
    reorderAccounts(context, accountIds).catch(onSaveError);
  }

  return (
    <ListSection title="Accounts">
      {accounts.map((account, index) => {
        const rowProps = {
          title: account.shortName,
          subtitle: account.email,
          leading: <AccountDot color={getAccountColor(account)} size={10} />,
        };
        return isReordering ? (
          <ListRow
            key={account.id}
            {...rowProps}
            trailing={
              <MoveButtons
                accountName={account.shortName}
                index={index}
                accountCount={accounts.length}
                onMove={(newIndex) => moveAccount(account.id, newIndex)}
              />
            }
          />
        ) : (
          <ListRow
            key={account.id}
            {...rowProps}
            value={requiresSignIn(account.lastError?.code) ? 'Signed out' : account.protocol}
            onPress={() => router.push(`/settings/account/${account.id}`)}
          />
        );
      })}
      <ListRow
        title="Add account"
        icon={Plus}
        tone="primary"
        onPress={() => router.push('/add-account')}
      />
      {accounts.length > 1 && (
        <ListRow
          title={isReordering ? 'Done' : 'Reorder'}
          icon={isReordering ? Check : ArrowUpDown}
          tone="primary"
          onPress={() => setIsReordering(!isReordering)}
        />
      )}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  moveButtons: { flexDirection: 'row', marginVertical: -10, marginRight: -10 },
});
