import type { TransferOptions } from '@/services/types';

/** Uses XMLHttpRequest because fetch does not report upload progress. */
export function sendRequest(
  method: 'GET' | 'POST',
  body: FormData | null,
  { url, headers, signal, onProgress }: TransferOptions,
): Promise<{ status: number; body: Blob }> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const request = new XMLHttpRequest();
    request.open(method, url);
    request.responseType = 'blob';
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    (body ? request.upload : request).onprogress = (event) => onProgress(event.loaded);
    request.onload = () => resolve({ status: request.status, body: request.response });
    request.onerror = () => reject(new TypeError('Network request failed'));
    request.onabort = () => reject(signal.reason);
    signal.addEventListener('abort', () => request.abort());
    request.send(body);
  });
}
