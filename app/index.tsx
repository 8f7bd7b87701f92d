import type { ReactElement } from 'react';

import { MailListScreen } from '@/features/mail-list/MailListScreen';
import { PaneLayout } from '@/features/panes/PaneLayout';

export default function MailListRoute(): ReactElement {
  return <PaneLayout ListPane={MailListScreen} />;
}
