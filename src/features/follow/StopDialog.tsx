import type { ReactNode } from 'react';

import { AppDialog } from '@ui/components/AppDialog';

interface StopDialogProps {
  isVisible: boolean;
  onStop: () => void;
  onDismiss: () => void;
}

export function StopDialog({ isVisible, onStop, onDismiss }: StopDialogProps): ReactNode {
  return (
    <AppDialog
      isVisible={isVisible}
      onDismiss={onDismiss}
      icon="bell-off-outline"
      title="Stop following?"
      description="Handrail will no longer warn you when you leave the route."
      actions={[
        { label: 'Keep following', onPress: onDismiss },
        { label: 'Stop following', onPress: onStop },
      ]}
    />
  );
}
