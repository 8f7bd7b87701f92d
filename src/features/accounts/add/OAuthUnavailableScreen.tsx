import { KeyRound } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ProviderInfo } from '@/api/providers';
import { EmptyState } from '@/components/EmptyState';
import { Screen, ScreenHeader, ScreenScrollView } from '@/components/Screen';
import { useGoBack } from '@/hooks/useGoBack';

import { describeMissingOAuthClient } from '../form/oauthSignIn';

/** Replaces the form of a provider that accepts only OAuth when the gateway has no client id. */
export function OAuthUnavailableScreen({ provider }: { provider: ProviderInfo }): ReactElement {
  const goBack = useGoBack();
  return (
    <Screen>
      <ScreenHeader title={`Add ${provider.name}`} onBack={goBack} />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon={KeyRound}
          tone="warning"
          title="Not set up yet"
          message={describeMissingOAuthClient(provider)}
          action={{ label: 'Choose another', onPress: goBack }}
        />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: 0 },
});
