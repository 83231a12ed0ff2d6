import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { PillButton } from './PillButton';

/** Dismisses every screen above Routes. */
export function RoutesButton(): ReactNode {
  const router = useRouter();
  return <PillButton label="Go to Routes" onPress={() => router.dismissTo('/')} />;
}
