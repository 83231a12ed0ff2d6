import { useRouter } from 'expo-router';

import { useFollowStore, useImportStore } from '@state/storeHooks';
import { useGoBack } from '@ui/components/useGoBack';
import { useSnackbar } from '@ui/components/useSnackbar';

/** Returns a function that saves the draft and opens it, or returns to Follow if that is running. */
export function useSaveDraft(): (name: string) => Promise<void> {
  const saveDraft = useImportStore((state) => state.saveDraft);
  const isFollowing = useFollowStore((state) => state.routeId !== null);
  const router = useRouter();
  const goBack = useGoBack();
  const showSnackbar = useSnackbar();

  return async (name) => {
    const route = await saveDraft(name);
    if (!route) return;
    if (isFollowing) {
      showSnackbar(`“${route.name}” is saved in your routes.`);
      goBack();
    } else {
      router.replace(`/routes/${route.id}`);
    }
  };
}
