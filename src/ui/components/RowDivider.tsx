import type { ReactNode } from 'react';
import { Divider } from 'react-native-paper';

/** A line between two ListRows, aligned with their content. */
export function RowDivider(): ReactNode {
  return <Divider bold horizontalInset />;
}
