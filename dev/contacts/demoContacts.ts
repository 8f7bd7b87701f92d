// The portraits are DiceBear's Lorelei set, by Lisa Wischofsky (CC0).
import { createAvatar } from '@dicebear/core';
import * as lorelei from '@dicebear/lorelei';

import type { DeviceContact } from '@/services/types';

type Hair = NonNullable<lorelei.Options['hair']>[number];

function createContact(emails: string[], hair: Hair, backgroundColor: string): DeviceContact {
  const portrait = createAvatar(lorelei, {
    seed: emails.join(),
    size: 288,
    scale: 104,
    translateY: 7,
    backgroundColor: [backgroundColor],
    hair: [hair],
    eyes: ['variant02', 'variant06', 'variant10', 'variant21'],
    eyebrows: ['variant08', 'variant12'],
    mouth: ['happy01', 'happy02', 'happy03', 'happy05'],
    beardProbability: 0,
  });
  return { emails, photoUri: portrait.toDataUri() };
}

export const demoContacts: DeviceContact[] = [
  createContact(['maya@harbor.test', 'Maya@Lindqvist.test'], 'variant14', 'ffdca8'),
  createContact(['jonas@harbor.test'], 'variant04', 'bfe0ff'),
  createContact(['ines@carvalho.test'], 'variant18', 'ffd3de'),
  createContact(['priya@harbor.test'], 'variant35', 'e2d4ff'),
  createContact(['elena@rivera.test'], 'variant19', 'fff0a8'),
  createContact(['leo@marchetti.test'], 'variant05', 'c2f0f4'),
  createContact(['sam@rivera.test'], 'variant43', 'c6f2dc'),
  { emails: ['tunde@okafor.test'], photoUri: null },
];
