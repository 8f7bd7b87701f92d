import { useRouter } from 'expo-router';

/** A screen that a link opened has nothing under it, and goes to the mail list. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
