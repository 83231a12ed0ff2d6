import { type ReactNode, useState } from 'react';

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

  return (
    <div className="panel" data-expanded={isExpanded}>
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
          <SensorSection />
        </div>
        <div className="panel-column">
          <PhoneSection />
          <TileServerSection />
          <EventSection />
        </div>
      </div>
    </div>
  );
}
