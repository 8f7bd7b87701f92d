import { useFonts } from 'expo-font';
import { useState, type ReactElement, type ReactNode } from 'react';

import { OverlayProvider } from '@/components/overlay/OverlayProvider';
import { MailProvider } from '@/hooks/MailProvider';
import { useAccounts } from '@/hooks/useAccounts';
import { useStoredSettings } from '@/hooks/useSettings';
import { useServices } from '@/services/ServicesProvider';
import { avatarExtension } from '@/sync/avatars/avatarExtension';
import { createMailContext } from '@/sync/context';
import { outboxExtension } from '@/sync/outbox/outboxExtension';
import { readingExtension } from '@/sync/reading/readingExtension';
import { searchIndexExtension } from '@/sync/search/searchIndexExtension';
import { ThemeProvider } from '@/theme';
import { fontAssets } from '@/theme/fonts';

const SYNC_EXTENSIONS = [outboxExtension, readingExtension, avatarExtension, searchIndexExtension];

/** Renders nothing, so that the splash screen stays, until the first screen can be drawn whole. */
function AppearanceProviders({ children }: { children: ReactNode }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const settings = useStoredSettings();
  const accounts = useAccounts();

  const startupError = fontError ?? (accounts.isLoadingError ? accounts.error : null);
  if (startupError) throw startupError;
  if (!areFontsLoaded || !settings || !accounts.data) return null;

  return (
    <ThemeProvider preference={settings.theme}>
      <OverlayProvider>{children}</OverlayProvider>
    </ThemeProvider>
  );
}

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const [context] = useState(() => createMailContext(services, SYNC_EXTENSIONS));
  return (
    <MailProvider context={context}>
      <AppearanceProviders>{children}</AppearanceProviders>
    </MailProvider>
  );
}
