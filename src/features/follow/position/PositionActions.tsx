import { type ReactNode, useEffect, useState } from 'react';

import { useServices } from '@state/storeHooks';
import { ActionBar } from '@ui/components/ActionBar';

const CONFIRMATION_DURATION_MS = 2000;

interface PositionActionsProps {
  message: string;
  onFailure: (explanation: string) => void;
}

/** Copy and Share. The button confirms a copy itself, since a snackbar would cover Share. */
export function PositionActions({ message, onFailure }: PositionActionsProps): ReactNode {
  const { systemActions, logger } = useServices();
  const [isCopied, setIsCopied] = useState(false);
  const [isSharing, setIsSharing] = useState(false);

  useEffect(() => {
    if (!isCopied) return;
    const timeoutId = setTimeout(() => setIsCopied(false), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isCopied]);

  async function copyMessage(): Promise<void> {
    try {
      await systemActions.copyText(message);
      setIsCopied(true);
    } catch (error) {
      logger.logError('Failed to write the position to the clipboard', error);
      onFailure('Your position was not copied. Try Share, or read it out.');
    }
  }

  async function shareMessage(): Promise<void> {
    setIsSharing(true);
    try {
      await systemActions.shareText(message);
    } catch (error) {
      logger.logError('Failed to open the share sheet', error);
      onFailure('Your position was not shared. Try Copy, or read it out.');
    }
    setIsSharing(false);
  }

  return (
    <ActionBar
      secondary={{
        label: isCopied ? 'Copied' : 'Copy',
        icon: isCopied ? 'check' : 'content-copy',
        onPress: () => void copyMessage(),
      }}
      primary={{
        label: 'Share',
        icon: 'share-variant',
        isBusy: isSharing,
        onPress: () => void shareMessage(),
      }}
    />
  );
}
