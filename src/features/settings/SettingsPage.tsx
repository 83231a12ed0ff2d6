import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Screen } from '@ui/components/Screen';
import { ScreenHeader } from '@ui/components/ScreenHeader';
import { useBottomPadding } from '@ui/components/useBottomPadding';
import { useGoBack } from '@ui/components/useGoBack';

export function SettingsPage({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  const goBack = useGoBack();
  const paddingBottom = useBottomPadding();
  return (
    <Screen>
      <ScreenHeader title={title} onBack={goBack} />
      <ScrollView contentContainerStyle={{ paddingBottom }}>{children}</ScrollView>
    </Screen>
  );
}
