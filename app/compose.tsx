import { useNavigation, useRoute, useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { parseComposeParams, type ComposeParams } from '@/features/compose/composeParams';
import { ComposeScreen } from '@/features/compose/ComposeScreen';

export default function ComposeRoute(): ReactElement {
  const router = useRouter();
  const navigation = useNavigation();
  // useLocalSearchParams decodes each value a second time, which corrupts a mailto: URL.
  const params: ComposeParams = useRoute().params ?? {};

  function dismissScreens(screenCount: number): void {
    // A second tap during the closing animation must not close the screen beneath.
    if (navigation.isFocused()) router.dismiss(screenCount);
  }

  function closeWithConversation(): void {
    const previousRoute = navigation.getState()?.routes.at(-2);
    dismissScreens(previousRoute?.name === 'thread/[threadId]' ? 2 : 1);
  }

  return (
    <ComposeScreen
      // A link that arrives while Compose is open replaces the params and starts another draft.
      key={JSON.stringify(params)}
      request={parseComposeParams(params)}
      onClose={() => dismissScreens(1)}
      onCloseAfterArchive={closeWithConversation}
    />
  );
}
