import type { ReactNode } from 'react';

import { useImportStore } from '@state/storeHooks';
import { MessageState } from '@ui/components/MessageState';
import { PillButton } from '@ui/components/PillButton';

/** Shown when a link opens the Import screen without a file. */
export function FilePrompt(): ReactNode {
  const pickFile = useImportStore((state) => state.pickFile);
  return (
    <MessageState
      icon="file-marker-outline"
      title="Choose a GPX file"
      description="You can check the route and change its name before you save it."
    >
      <PillButton
        icon="folder-open-outline"
        label="Choose a file"
        onPress={() => void pickFile()}
      />
    </MessageState>
  );
}
