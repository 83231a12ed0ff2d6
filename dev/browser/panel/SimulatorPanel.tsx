import { type ReactNode, useState } from 'react';

import { useFollowStore } from '@state/storeHooks';

import { EventSection } from './EventSection';
import { PhoneSection } from './PhoneSection';
import { SampleSection } from './SampleSection';
import { SensorSection } from './SensorSection';
import { TileServerSection } from './TileServerSection';
import { WalkSection } from './WalkSection';
import { HostIcon } from '../HostIcon';

/** `isExpanded` matters only in a narrow window; in a wide one the panel is always shown. */
export function SimulatorPanel(): ReactNode {
  const [isExpanded, setExpanded] = useState(false);
  const isFollowing = useFollowStore((state) => state.routeId !== null);

  return (
    <div className="panel" data-expanded={isExpanded} data-following={isFollowing}>
      <button
        className="panel-handle"
        aria-label="Simulator"
        aria-expanded={isExpanded}
        onClick={() => setExpanded(!isExpanded)}
      >
        <HostIcon name={isExpanded ? 'chevron-down' : 'tune-variant'} />
      </button>
      <div className="panel-content">
        <header>
          <h1>Handrail simulator</h1>
          <ol className="steps">
            <li>Save a sample route</li>
            <li>Download its map</li>
            <li>Start following</li>
            <li>Stray, and hear the alert</li>
          </ol>
        </header>
        <div className="panel-column">
          <SampleSection onOpen={() => setExpanded(false)} />
          <WalkSection />
          <EventSection />
        </div>
        <div className="panel-column">
          <SensorSection />
          <PhoneSection />
          <TileServerSection />
        </div>
      </div>
    </div>
  );
}
