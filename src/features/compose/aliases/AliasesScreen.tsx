import { Plus } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/avatar/Avatar';
import { ErrorScreen } from '@/components/ErrorScreen';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { Screen, ScreenHeader, ScreenScrollView } from '@/components/Screen';
import { SkeletonRows } from '@/components/Skeleton';
import type { Identity } from '@/lib/compose/types';

import { useIdentities } from '../useIdentities';
import { useAliasEditor } from './useAliasEditor';

const AVATAR_SIZE = 36;

interface AliasesScreenProps {
  accountId: string;
  onBack(): void;
}

function IdentitySections({
  mainIdentity,
  aliases,
}: {
  mainIdentity: Identity;
  aliases: Identity[];
}): ReactElement {
  const editor = useAliasEditor(mainIdentity, aliases);

  return (
    <ScreenScrollView>
      <ListSection
        title="Send as"
        footer="An alias is another address that reaches this account. Set it up with your mail provider first, or it may refuse to send from it."
      >
        <ListRow
          title={mainIdentity.name}
          subtitle={mainIdentity.email}
          leading={<Avatar address={mainIdentity} size={AVATAR_SIZE} />}
          value="Main"
        />
        {aliases.map((alias) => (
          <ListRow
            key={alias.aliasId}
            title={alias.name}
            subtitle={alias.email}
            leading={<Avatar address={alias} size={AVATAR_SIZE} />}
            hasChevron
            onPress={() => editor.editAlias(alias)}
          />
        ))}
        <ListRow title="Add alias" icon={Plus} tone="primary" onPress={editor.addAlias} />
      </ListSection>
      {aliases.length > 0 && (
        <ListSection
          title="Default sender"
          footer="New messages start from this address. Replies use the one that the message was sent to."
        >
          {[mainIdentity, ...aliases].map((identity) => (
            <ListRow
              key={identity.email}
              title={identity.email}
              isChecked={identity.isDefault}
              onPress={() => editor.makeDefault(identity)}
            />
          ))}
        </ListSection>
      )}
    </ScreenScrollView>
  );
}

export function AliasesScreen({ accountId, onBack }: AliasesScreenProps): ReactElement {
  const { data = [], isPending, refetch } = useIdentities();
  const [mainIdentity, ...aliases] = data.filter((identity) => identity.accountId === accountId);

  return (
    <Screen>
      <ScreenHeader title="Aliases" onBack={onBack} />
      {isPending && <SkeletonRows rowCount={2} />}
      {mainIdentity && <IdentitySections mainIdentity={mainIdentity} aliases={aliases} />}
      {!isPending && !mainIdentity && (
        <ErrorScreen
          title="Couldn’t find this account"
          message="It may have been deleted. Try again, or go back to Settings."
          onRetry={refetch}
        />
      )}
    </Screen>
  );
}
