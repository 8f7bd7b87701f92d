import { getRouteForSystemUrl } from '@/lib/systemLinks';

export function redirectSystemPath({ path }: { path: string }): string | null {
  return getRouteForSystemUrl(path);
}
