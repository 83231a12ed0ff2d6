import type { ReactNode } from 'react';

import { ActionBar } from '@ui/components/ActionBar';
import { MessageState } from '@ui/components/MessageState';
import { ProgressBar } from '@ui/components/ProgressBar';
import { useGoBack } from '@ui/components/useGoBack';

interface ReadingProgressProps {
  /** Null until the file has been opened. */
  fileName: string | null;
  progress: number;
}

export function ReadingProgress({ fileName, progress }: ReadingProgressProps): ReactNode {
  const goBack = useGoBack();
  return (
    <>
      <MessageState
        icon="file-marker-outline"
        title="Reading your route…"
        description={fileName ?? 'Opening the file'}
      >
        <ProgressBar label="Reading the file" fraction={progress} />
      </MessageState>
      <ActionBar primary={{ label: 'Cancel', variant: 'tonal', onPress: goBack }} />
    </>
  );
}
