import { useEffect, useState } from 'react';

import type { OfflineArea } from '@core/tiles/types';

const STALL_TIMEOUT_MS = 8000;

/** True while a running download stores no tile. Any progress replaces the `area` object. */
export function useIsStalled(area: OfflineArea): boolean {
  const [stalledArea, setStalledArea] = useState<OfflineArea | null>(null);

  useEffect(() => {
    if (area.status !== 'downloading') return;
    const timer = setTimeout(() => setStalledArea(area), STALL_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [area]);

  return stalledArea === area;
}
