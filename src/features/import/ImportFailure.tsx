import type { ReactNode } from 'react';

import type { ImportErrorCode } from '@data/gpxImport';
import { useImportStore } from '@state/storeHooks';
import { ActionBar } from '@ui/components/ActionBar';
import type { IconName } from '@ui/components/Icon';
import { MessageState } from '@ui/components/MessageState';
import { useGoBack } from '@ui/components/useGoBack';

import { FileNameLabel } from './FileNameLabel';
import { IMPORT_ERROR_MESSAGES } from './importErrorMessages';

const ERROR_ICONS: Record<ImportErrorCode, IconName> = {
  empty: 'file-alert-outline',
  malformed: 'file-alert-outline',
  truncated: 'file-alert-outline',
  noPoints: 'map-marker-off-outline',
  waypointsOnly: 'map-marker-off-outline',
  invalidCoordinates: 'map-marker-off-outline',
  tooManyElements: 'weight',
  tooLarge: 'weight',
  unreadable: 'file-question-outline',
};

interface ImportFailureProps {
  fileName: string | null;
  code: ImportErrorCode;
}

export function ImportFailure({ fileName, code }: ImportFailureProps): ReactNode {
  const pickFile = useImportStore((state) => state.pickFile);
  const goBack = useGoBack();
  const { title, explanation } = IMPORT_ERROR_MESSAGES[code];
  return (
    <>
      <MessageState
        icon={ERROR_ICONS[code]}
        iconColor="error"
        title={title}
        description={explanation}
      >
        {fileName !== null && <FileNameLabel isCentered fileName={fileName} />}
      </MessageState>
      <ActionBar
        primary={{ label: 'Try another file', onPress: () => void pickFile() }}
        secondary={{ label: 'Back', onPress: goBack }}
      />
    </>
  );
}
