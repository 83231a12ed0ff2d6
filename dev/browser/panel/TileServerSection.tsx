import type { ReactNode } from 'react';

import { type Options, Section, SegmentedField, SelectField } from './controls';
import { useTileFaults } from './useTileFaults';
import { NO_FAULTS, type TileFaults } from '../../tileServer/tileFaults';

const FAILURE_OPTIONS: Options<TileFaults['failure']> = [
  ['none', 'None'],
  ['tooManyRequests', '429 Too many requests'],
  ['serverError', '500 Server error'],
  ['notFound', '404 Not found'],
  ['notFoundOnce', '404, then 200'],
  ['blank', 'Blank tiles'],
  ['html', 'HTML with status 200'],
];

const ZOOM_OPTIONS: Options<number> = [
  [0, 'All'],
  [14, '14 up'],
  [16, '16 up'],
];

/** The last option exceeds the app's request timeout. */
const DELAY_OPTIONS: Options<number> = [
  [0, 'None'],
  [300, '0.3 s'],
  [2000, '2 s'],
  [20_000, '20 s'],
];

export function TileServerSection(): ReactNode {
  const [faults, updateFaults] = useTileFaults();
  const shownFaults = faults ?? NO_FAULTS;

  return (
    <Section icon="server-network" title="Tile server" status={faults ? undefined : 'Unreachable'}>
      <SelectField
        label="Fault"
        value={shownFaults.failure}
        options={FAILURE_OPTIONS}
        onChange={(failure) => updateFaults({ failure })}
      />
      <SegmentedField
        label="At zoom"
        value={shownFaults.minZoom}
        options={ZOOM_OPTIONS}
        onChange={(minZoom) => updateFaults({ minZoom })}
      />
      <SegmentedField
        label="Delay"
        value={shownFaults.delayMs}
        options={DELAY_OPTIONS}
        onChange={(delayMs) => updateFaults({ delayMs })}
      />
    </Section>
  );
}
