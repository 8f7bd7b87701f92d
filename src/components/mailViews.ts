import {
  Archive,
  FilePen,
  Inbox,
  Mail,
  OctagonAlert,
  Send,
  Star,
  Trash2,
  Zap,
  type LucideIcon,
} from 'lucide-react-native';

import type { MailView } from '@/lib/mailTypes';

export const VIEW_APPEARANCE: Record<MailView, { title: string; icon: LucideIcon }> = {
  inbox: { title: 'Inbox', icon: Inbox },
  priority: { title: 'Priority', icon: Zap },
  unread: { title: 'Unread', icon: Mail },
  starred: { title: 'Starred', icon: Star },
  sent: { title: 'Sent', icon: Send },
  drafts: { title: 'Drafts', icon: FilePen },
  archive: { title: 'Archive', icon: Archive },
  spam: { title: 'Spam', icon: OctagonAlert },
  trash: { title: 'Trash', icon: Trash2 },
};
