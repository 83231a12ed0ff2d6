import { useEffect, useState } from 'react';

import {
  FAULTS_PATH,
  NO_FAULTS,
  type TileFaults,
  tileFaultsPatchSchema,
} from '../../tileServer/tileFaults';
import { useSimulator } from '../simulator';

/** Resolves to the server's faults after `patch`, or to null when it is unreachable. */
async function postFaults(origin: string, patch: Partial<TileFaults>): Promise<TileFaults | null> {
  const request = { method: 'POST', body: JSON.stringify(patch) };
  const response = await fetch(origin + FAULTS_PATH, request).catch(() => null);
  return response && { ...NO_FAULTS, ...tileFaultsPatchSchema.parse(await response.json()) };
}

/** The faults live in the tile server, so they outlast a reload of the page. */
export function useTileFaults(): [TileFaults | null, (patch: Partial<TileFaults>) => void] {
  const { tileServerOrigin } = useSimulator();
  const [faults, setFaults] = useState<TileFaults | null>(NO_FAULTS);

  useEffect(() => {
    void postFaults(tileServerOrigin, {}).then(setFaults);
  }, [tileServerOrigin]);

  return [faults, (patch) => void postFaults(tileServerOrigin, patch).then(setFaults)];
}
