import { useRouter } from 'expo-router';

import { useDialogs } from '@/components/overlay/DialogProvider';
import { useToast } from '@/components/overlay/ToastProvider';
import { classifyLink } from '@/lib/reading/links';
import { useServices } from '@/services/ServicesProvider';
import { useTheme } from '@/theme';

/** Returns the handler for a link in a message of `accountId`. `text` is the link's label. */
export function useOpenLink(accountId: string): (url: string, text: string) => void {
  const { system } = useServices();
  const { colors } = useTheme();
  const { confirm } = useDialogs();
  const showToast = useToast();
  const router = useRouter();

  function confirmMismatch(host: string, claimedHost: string): Promise<boolean> {
    return confirm({
      title: 'This link goes somewhere else',
      message: `It says ${claimedHost}, but it opens ${host}.`,
      confirmLabel: 'Open anyway',
      isDestructive: true,
    });
  }

  async function openLink(url: string, text: string): Promise<void> {
    const link = classifyLink(url, text);
    if (link.kind === 'mail') {
      router.navigate({ pathname: '/compose', params: { mailto: url, accountId } });
    } else if (link.kind === 'phone') {
      await system.openExternalUrl(url);
    } else if (link.kind === 'web') {
      if (link.claimedHost && !(await confirmMismatch(link.host, link.claimedHost))) return;
      await system.openInBrowser(url, { toolbar: colors.background, controls: colors.primaryText });
    }
  }

  return (url, text) => {
    openLink(url, text).catch(() =>
      showToast({ message: 'Couldn’t open this link', isError: true }),
    );
  };
}
