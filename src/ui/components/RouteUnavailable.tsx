import type { ReactNode } from 'react';

import { LoadingState } from './LoadingState';
import { MessageState } from './MessageState';
import { RoutesButton } from './RoutesButton';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { useGoBack } from './useGoBack';

const MESSAGES = {
  notFound: {
    icon: 'map-marker-question-outline',
    title: 'Route not found',
    description: 'It is no longer on this phone. Import its GPX file to get it back.',
  },
  unreadable: {
    icon: 'file-alert-outline',
    title: 'This route can’t be opened',
    description: 'Its saved copy is damaged. Delete it in Routes, then import the GPX file again.',
  },
} as const;

interface RouteUnavailableProps {
  status: 'loading' | keyof typeof MESSAGES;
}

/** The whole screen, for as long as a screen has no route to show. */
export function RouteUnavailable({ status }: RouteUnavailableProps): ReactNode {
  const goBack = useGoBack();
  return (
    <Screen texture="full">
      <ScreenHeader title="Route" onBack={goBack} />
      {status === 'loading' ? (
        <LoadingState label="Opening the route…" />
      ) : (
        <MessageState {...MESSAGES[status]}>
          <RoutesButton />
        </MessageState>
      )}
    </Screen>
  );
}
