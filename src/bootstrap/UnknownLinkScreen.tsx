import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { MessageState } from '@ui/components/MessageState';
import { PillButton } from '@ui/components/PillButton';
import { Screen } from '@ui/components/Screen';

export function UnknownLinkScreen(): ReactNode {
  const router = useRouter();
  return (
    <Screen texture="full">
      <MessageState
        icon="sign-direction-remove"
        title="This link leads nowhere"
        description="Handrail opens GPX files. If someone sent you a route, save the file to your phone and import it."
      >
        <PillButton label="Go to Routes" onPress={() => router.dismissTo('/')} />
      </MessageState>
    </Screen>
  );
}
