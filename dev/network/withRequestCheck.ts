import type { Services } from '@/services/types';

/** Throws to refuse the request. */
export type RequestCheck = (url: string, headers: Headers, body?: unknown) => void;

/** Runs `checkRequest` before every HTTP request that `services` makes. */
export function withRequestCheck(services: Services, checkRequest: RequestCheck): Services {
  return {
    ...services,
    async fetch(input, init) {
      const request = input instanceof Request ? input : null;
      const headers = new Headers(init?.headers ?? request?.headers);
      checkRequest(request?.url ?? String(input), headers, init?.body);
      return services.fetch(input, init);
    },
    files: {
      ...services.files,
      async download(path, options) {
        checkRequest(options.url, new Headers(options.headers));
        return services.files.download(path, options);
      },
      async upload(form, options) {
        checkRequest(options.url, new Headers(options.headers));
        return services.files.upload(form, options);
      },
    },
  };
}
