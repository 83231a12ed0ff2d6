import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { AppDialog } from '@ui/components/AppDialog';

/** Intercepts every way of leaving the screen while `hasUnsavedName` is true. */
export function DiscardDialog({ hasUnsavedName }: { hasUnsavedName: boolean }): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedName, ({ data }) => {
    // A dialog avoids only a keyboard that opens after it.
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });
  if (!blockedAction) return null;

  const dismissDialog = (): void => setBlockedAction(null);
  return (
    <AppDialog
      isVisible
      onDismiss={dismissDialog}
      title="Leave without saving?"
      description="The route and the name you typed will not be kept."
      actions={[
        { label: 'Keep editing', onPress: dismissDialog },
        { label: 'Leave', onPress: () => navigation.dispatch(blockedAction) },
      ]}
    />
  );
}
