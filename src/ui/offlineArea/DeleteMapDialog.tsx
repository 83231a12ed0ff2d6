import type { ReactNode } from 'react';

import { AppDialog } from '../components/AppDialog';
import { Notice } from '../components/Notice';
import { useSubmission } from '../routeDialogs/useSubmission';

interface DeleteMapDialogProps {
  title: string;
  description: string;
  confirmLabel: string;
  /** Resolves to false on failure. */
  deleteMap: () => Promise<boolean>;
  onDismiss: () => void;
}

export function DeleteMapDialog({
  title,
  description,
  confirmLabel,
  deleteMap,
  onDismiss,
}: DeleteMapDialogProps): ReactNode {
  const { status, submit } = useSubmission(deleteMap, onDismiss);
  return (
    <AppDialog
      isVisible
      icon="trash-can-outline"
      tone="error"
      title={title}
      description={description}
      onDismiss={onDismiss}
      actions={[
        {
          label: confirmLabel,
          variant: 'destructive',
          onPress: submit,
          isBusy: status === 'pending',
        },
        { label: 'Keep it', onPress: onDismiss },
      ]}
    >
      {status === 'failed' && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          title="The map was not deleted"
          description="Try again. If it keeps failing, restart Handrail."
        />
      )}
    </AppDialog>
  );
}
