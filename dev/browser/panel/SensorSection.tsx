import type { ReactNode } from 'react';

import { type Options, Section, SegmentedField, SliderField, SwitchField } from './controls';
import { useWalk } from '../simulator';

const ACCURACY_OPTIONS: Options<number> = [6, 20, 60, 250].map((radiusM) => [
  radiusM,
  `±${radiusM} m`,
]);

export function SensorSection(): ReactNode {
  const [walk, setWalk] = useWalk();

  return (
    <Section icon="crosshairs-gps" title="Sensors">
      <SwitchField
        label="GPS signal"
        value={walk.hasGpsSignal}
        onChange={(hasGpsSignal) => setWalk({ hasGpsSignal })}
      />
      <SegmentedField
        label="Accuracy"
        value={walk.accuracyM}
        options={ACCURACY_OPTIONS}
        onChange={(accuracyM) => setWalk({ accuracyM })}
      />
      <SwitchField
        label="Compass"
        value={walk.hasCompass}
        onChange={(hasCompass) => setWalk({ hasCompass })}
      />
      <fieldset disabled={!walk.hasCompass}>
        <SliderField
          label="Turn phone"
          value={walk.compassOffsetDeg}
          minimum={-180}
          maximum={180}
          valueText={`${walk.compassOffsetDeg}°`}
          onChange={(compassOffsetDeg) => setWalk({ compassOffsetDeg })}
        />
      </fieldset>
    </Section>
  );
}
