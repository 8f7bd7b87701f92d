import { formatFileSize } from './formatFileSize';

it.each([
  [12, '1 KB'],
  [380 * 1024, '380 KB'],
  [1023 * 1024, '1 MB'],
  [2.44 * 1024 * 1024, '2.4 MB'],
])('formats %d bytes as %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});
