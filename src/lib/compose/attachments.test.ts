import {
  ATTACHMENT_WARNING_BYTES,
  getImageFilename,
  getSizeLevel,
  MAX_ATTACHMENT_BYTES,
} from './attachments';

it.each([
  [ATTACHMENT_WARNING_BYTES, 'normal'],
  [ATTACHMENT_WARNING_BYTES + 1, 'large'],
  [MAX_ATTACHMENT_BYTES, 'large'],
  [MAX_ATTACHMENT_BYTES + 1, 'overLimit'],
])('rates a total of %i bytes as %s', (totalBytes, expected) => {
  expect(getSizeLevel([{ sizeBytes: totalBytes - 1 }, { sizeBytes: 1 }])).toBe(expected);
});

it.each([
  ['IMG_0042.HEIC', 'IMG_0042.jpg'],
  ['trip.day.1.jpeg', 'trip.day.1.jpg'],
  [null, 'Photo.jpg'],
])('names the JPEG copy of %s %s', (filename, expected) => {
  expect(getImageFilename(filename, 'jpeg')).toBe(expected);
});
