import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';

import { useColors } from '../theme';

const BAR_HEIGHT = 8;

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactNode {
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(fraction * 100)}
    >
      <Bar
        animated={false}
        progress={fraction}
        width={null}
        height={BAR_HEIGHT}
        borderRadius={BAR_HEIGHT / 2}
        borderWidth={0}
        color={colors.secondary}
        unfilledColor={colors.surfaceVariant}
      />
    </View>
  );
}
