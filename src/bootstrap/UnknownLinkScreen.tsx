import type { ReactNode } from 'react';

import { MessageState } from '@ui/components/MessageState';
import { RoutesButton } from '@ui/components/RoutesButton';
import { Screen } from '@ui/components/Screen';

export function UnknownLinkScreen(): ReactNode {
  return (
    <Screen texture="full">
      <MessageState
        icon="sign-direction-remove"
        title="This link leads nowhere"
        description="Handrail opens GPX files. If someone sent you a route, save the file to your phone and import it."
      >
        <RoutesButton />
      </MessageState>
    </Screen>
  );
}
