import * as fc from 'fast-check';

import { getAttachmentName, getSafeFilename } from './attachmentNames';

it('names an unnamed part by its type', () => {
  expect(getAttachmentName({ filename: '', mimeType: 'message/rfc822' })).toBe('Message.eml');
});

it.each([
  ['Résumé 2026.pdf', 'Résumé 2026.pdf'],
  ['../../secret.pdf', '_.._secret.pdf'],
  ['C:\\Temp\\a.pdf', 'C__Temp_a.pdf'],
  ['50% #1?.pdf', '50_ _1_.pdf'],
  ['..', 'Attachment.pdf'],
  ['scan', 'scan.pdf'],
])('stores %s as %s', (filename, expected) => {
  expect(getSafeFilename({ filename, mimeType: 'application/pdf' })).toBe(expected);
});

it('gives any name one visible path segment that fits the file system', () => {
  const filenames = fc.string({ unit: 'binary', maxLength: 300, size: 'max' });
  fc.assert(
    fc.property(filenames, (filename) => {
      const safeFilename = getSafeFilename({ filename, mimeType: 'image/png' });
      return /^[^./\\][^/\\]*$/.test(safeFilename) && Buffer.byteLength(safeFilename) <= 255;
    }),
    { seed: 1 },
  );
});
