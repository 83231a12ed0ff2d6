import { useNavigation, useRouter } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

interface FollowExit {
  /** True while the hiker is being asked whether to stop. */
  isConfirming: boolean;
  cancelExit: () => void;
  /** Returns to Route Detail without a question. */
  exitFollow: () => void;
}

/** While `shouldConfirm`, any other way of leaving, such as Android's back button, asks first. */
export function useFollowExit(routeId: string, shouldConfirm: boolean): FollowExit {
  const navigation = useNavigation();
  const router = useRouter();
  const [isConfirming, setIsConfirming] = useState(false);
  const isExiting = useRef(false);

  usePreventRemove(shouldConfirm, ({ data }) => {
    if (isExiting.current) navigation.dispatch(data.action);
    else setIsConfirming(true);
  });

  return {
    isConfirming,
    cancelExit: () => setIsConfirming(false),
    exitFollow() {
      if (isExiting.current) return;
      isExiting.current = true;
      router.dismissTo(`/routes/${routeId}`);
    },
  };
}
