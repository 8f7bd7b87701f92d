import type { HttpResult, TransferOptions } from '../types';

/** Uses XMLHttpRequest, because it streams files from disk and reports upload progress. */
export function uploadForm(form: FormData, options: TransferOptions): Promise<HttpResult> {
  return new Promise((resolve, reject) => {
    if (options.signal.aborted) {
      reject(new Error('The upload was aborted before it started'));
      return;
    }
    const request = new XMLHttpRequest();
    request.open('POST', options.url);
    for (const [name, value] of Object.entries(options.headers)) {
      request.setRequestHeader(name, value);
    }
    request.upload.onprogress = (event) => options.onProgress(event.loaded);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = () => reject(new Error('The upload failed with a network error'));
    request.ontimeout = () => reject(new Error('The upload timed out'));
    request.onabort = () => reject(new Error('The upload was aborted'));
    options.signal.addEventListener('abort', () => request.abort(), { once: true });
    request.send(form);
  });
}
