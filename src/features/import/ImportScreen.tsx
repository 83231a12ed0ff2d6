import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import type { ImportSession } from '@state/importStore';
import { useImportStore } from '@state/storeHooks';
import { Screen } from '@ui/components/Screen';
import { ScreenHeader } from '@ui/components/ScreenHeader';
import { useGoBack } from '@ui/components/useGoBack';

import { FilePrompt } from './FilePrompt';
import { ImportFailure } from './ImportFailure';
import { decodeUriParameter } from './openWith';
import { PreviewForm } from './preview/PreviewForm';
import { ReadingProgress } from './ReadingProgress';

export function ImportScreen(): ReactNode {
  const { uri } = useLocalSearchParams<{ uri?: string }>();
  const { session, openFile, closeSession } = useImportStore((state) => state);
  const goBack = useGoBack();

  useEffect(() => {
    if (uri !== undefined) void openFile(decodeUriParameter(uri));
  }, [uri, openFile]);

  useEffect(() => closeSession, [closeSession]);

  return (
    <Screen texture={session.status === 'preview' ? 'header' : 'full'}>
      <ScreenHeader title="Import route" onClose={goBack} />
      <SessionContent session={session} />
    </Screen>
  );
}

function SessionContent({ session }: { session: ImportSession }): ReactNode {
  switch (session.status) {
    case 'idle':
      return <FilePrompt />;
    case 'reading':
      return <ReadingProgress fileName={session.fileName} progress={session.progress} />;
    case 'failed':
      return <ImportFailure fileName={session.fileName} code={session.code} />;
    case 'preview':
      return <PreviewForm preview={session} />;
  }
}
