import { useRouter, type Href } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';

import { SheetPanel } from '@/components/overlay/SheetPanel';

import { SenderCard } from './SenderCard';
import { useSenderFacts } from './useSender';

interface SenderScreenProps {
  email: string;
  name?: string;
  /** The message that the card was opened from. Its facts apply only if `email` sent it. */
  messageId?: string;
}

export function SenderScreen({ email, name, messageId }: SenderScreenProps): ReactElement | null {
  const router = useRouter();
  const facts = useSenderFacts(messageId, email);
  const [exit, setExit] = useState<{ destination?: Href } | null>(null);

  const leave = useCallback(() => {
    if (router.canGoBack()) router.back();
    else router.replace('/');
    if (exit?.destination) router.push(exit.destination);
  }, [router, exit]);

  if (facts.isLoadingError) throw facts.error;
  // A forged sender's photo must not show, not even for the first frame.
  if (facts.isLoading) return null;

  return (
    <SheetPanel
      label={name || email}
      isOpen={exit === null}
      onClose={() => setExit({})}
      onClosed={leave}
    >
      <SenderCard
        address={{ name, email }}
        {...facts.data}
        onNavigate={(destination) => setExit({ destination })}
      />
    </SheetPanel>
  );
}
