import {
  CalendarDays,
  File,
  FileArchive,
  FileSpreadsheet,
  FileText,
  Film,
  Image,
  Mail,
  Music,
  Presentation,
  type LucideIcon,
} from 'lucide-react-native';

import type { Hue } from '@/theme';

interface AttachmentType {
  label: string;
  icon: LucideIcon;
  hue: Hue;
}

const TYPES: [pattern: RegExp, type: AttachmentType][] = [
  [/^image\//, { label: 'Image', icon: Image, hue: 'blue' }],
  [/^video\//, { label: 'Video', icon: Film, hue: 'purple' }],
  [/^audio\//, { label: 'Audio', icon: Music, hue: 'pink' }],
  [/^message\//, { label: 'Message', icon: Mail, hue: 'blue' }],
  [/\/pdf$/, { label: 'PDF', icon: FileText, hue: 'red' }],
  [/\/(?:calendar|ics)$/, { label: 'Event', icon: CalendarDays, hue: 'teal' }],
  [/spreadsheet|excel|\/csv$/, { label: 'Spreadsheet', icon: FileSpreadsheet, hue: 'green' }],
  [/presentation|powerpoint/, { label: 'Slides', icon: Presentation, hue: 'orange' }],
  [/zip|compressed|x-tar$/, { label: 'Archive', icon: FileArchive, hue: 'yellow' }],
  [/^text\/|word|document|\/rtf$/, { label: 'Document', icon: FileText, hue: 'blue' }],
];
const OTHER_TYPE: AttachmentType = { label: 'File', icon: File, hue: 'blue' };

export function getAttachmentType(mimeType: string): AttachmentType {
  return TYPES.find(([pattern]) => pattern.test(mimeType))?.[1] ?? OTHER_TYPE;
}

export function isViewableImage(mimeType: string): boolean {
  return /^image\/(?:p?jpe?g|png|gif|webp|hei[cf]|avif|bmp)$/.test(mimeType);
}

export function isPdf(mimeType: string): boolean {
  return mimeType === 'application/pdf';
}

export function isMessage(mimeType: string): boolean {
  return mimeType === 'message/rfc822' || mimeType === 'message/global';
}
