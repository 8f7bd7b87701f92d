import type { Href } from 'expo-router';
import { Copy, PenLine, Search } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SenderProps } from '@/components/avatar/Avatar';
import { ForgeryNotice } from '@/components/avatar/ForgeryNotice';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { useToast } from '@/components/overlay/ToastProvider';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useServices } from '@/services/ServicesProvider';
import { runInBackground } from '@/sync/context';
import { spacing } from '@/theme';

import { RecentThreads } from './RecentThreads';
import { SenderHeader } from './SenderHeader';

interface SenderCardProps extends SenderProps {
  onNavigate(destination: Href): void;
}

/** In a narrower window the copy button wraps, and takes a label to fill its line. */
const MIN_WIDTH_FOR_ONE_LINE = 340;

export function SenderCard({ onNavigate, ...sender }: SenderCardProps): ReactElement {
  const { system } = useServices();
  const showToast = useToast();
  const isNarrow = useIsNarrow(MIN_WIDTH_FOR_ONE_LINE);
  const { name, email } = sender.address;

  async function copyAddress() {
    await system.copyText(email);
    showToast({ message: 'Address copied', icon: Copy });
  }

  const copyAction = {
    icon: Copy,
    label: 'Copy address',
    onPress: () => runInBackground(copyAddress()),
  };

  return (
    <>
      <SenderHeader {...sender} />
      <ForgeryNotice {...sender} />
      <View style={styles.actions}>
        <Button
          label="Write"
          icon={PenLine}
          onPress={() =>
            onNavigate({
              pathname: '/compose',
              params: { to: email, ...(name && { toName: name }) },
            })
          }
          style={styles.action}
        />
        <Button
          label="All mail"
          icon={Search}
          variant="secondary"
          onPress={() => onNavigate({ pathname: '/search', params: { query: `from:${email}` } })}
          style={styles.action}
        />
        {isNarrow ? (
          <Button {...copyAction} variant="secondary" style={styles.action} />
        ) : (
          <IconButton {...copyAction} size={52} />
        )}
      </View>
      {/* The real sender's history would lend credit to a forged message. */}
      {sender.dmarc !== 'fail' && (
        <RecentThreads
          email={email}
          onOpen={(threadId) =>
            onNavigate({ pathname: '/thread/[threadId]', params: { threadId } })
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
  action: { flexGrow: 1, paddingHorizontal: spacing.md },
});
