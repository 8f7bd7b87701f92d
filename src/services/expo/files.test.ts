import { fetch } from 'expo/fetch';

import { fileService } from './files';

const mockFileSizes = new Map<string, number>();

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'caches', document: 'documents' },
  File: class {
    uri: string;
    parentDirectory = { create() {} };
    constructor(...segments: string[]) {
      this.uri = segments.join('/');
    }
    create = () => mockFileSizes.set(this.uri, 0);
    delete = () => mockFileSizes.delete(this.uri);
    open = () => ({
      writeBytes: (bytes: Uint8Array) =>
        mockFileSizes.set(this.uri, mockFileSizes.get(this.uri)! + bytes.length),
      close() {},
    });
    async move(destination: { uri: string }) {
      mockFileSizes.set(destination.uri, mockFileSizes.get(this.uri)!);
      this.delete();
    }
  },
}));

function downloadResponse(response: object) {
  mockFileSizes.clear();
  (fetch as jest.Mock).mockResolvedValue(response);
  return fileService.download('cache/a.pdf', {
    url: 'https://gateway.test/mail/attachment',
    headers: {},
    signal: new AbortController().signal,
    onProgress() {},
  });
}

function createReadMock() {
  return jest.fn().mockResolvedValueOnce({ done: false, value: new Uint8Array(3) });
}

it.each([
  ['cache/a.pdf', 'caches/cache/a.pdf'],
  ['drafts/a.jpg', 'documents/drafts/a.jpg'],
])('resolves %s to %s', (path, expectedUri) => {
  expect(fileService.getUri(path)).toBe(expectedUri);
});

it('stores a complete download at its path', async () => {
  const read = createReadMock().mockResolvedValueOnce({ done: true });

  await downloadResponse({ ok: true, status: 200, body: { getReader: () => ({ read }) } });

  expect([...mockFileSizes]).toEqual([['caches/cache/a.pdf', 3]]);
});

it('leaves no file after an interrupted download', async () => {
  const read = createReadMock().mockRejectedValueOnce(new Error('connection lost'));

  const download = downloadResponse({ ok: true, body: { getReader: () => ({ read }) } });

  await expect(download).rejects.toThrow('connection lost');
  expect(mockFileSizes.size).toBe(0);
});

it('returns the body of an error response', async () => {
  const result = await downloadResponse({ ok: false, status: 404, text: async () => '{}' });

  expect(result).toEqual({ status: 404, body: '{}' });
});
