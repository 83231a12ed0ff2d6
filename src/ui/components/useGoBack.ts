import { useRouter } from 'expo-router';
import { useCallback } from 'react';

/** Returns a callback that pops the screen, or opens Routes when the stack has no other screen. */
export function useGoBack(): () => void {
  const router = useRouter();
  return useCallback(() => (router.canGoBack() ? router.back() : router.replace('/')), [router]);
}
