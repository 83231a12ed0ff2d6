import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

export type HostIconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** An icon for the host page, which has none of react-native-web's styles. */
export function HostIcon({ name }: { name: HostIconName }): ReactNode {
  const glyph = String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]));
  return <span className="icon" data-glyph={glyph} aria-hidden />;
}
