import type { ReactNode } from 'react';

import { getTotalDistanceM } from '@core/route/routePoints';
import { useSettings } from '@state/storeHooks';

import { ActionButton, type Options, Section, SegmentedField, SliderField } from './controls';
import { describeWalk, getStrayOffsetM, SPEED_FACTORS } from '../../walk/walkControls';
import { useWalk } from '../simulator';

const SPEED_OPTIONS: Options<number> = SPEED_FACTORS.map((factor) => [factor, `${factor}×`]);

export function WalkSection(): ReactNode {
  const [walk, setWalk] = useWalk();
  const settings = useSettings();
  const isStraying = walk.targetOffsetM > 0;

  return (
    <Section icon="hiking" title="Walk" status={describeWalk(walk)}>
      <fieldset disabled={!walk.route}>
        <div className="actions">
          <ActionButton
            icon="call-split"
            label="Stray"
            isPrimary={!isStraying}
            onPress={() => walk.leaveRoute(getStrayOffsetM(settings))}
          />
          <ActionButton
            icon="call-merge"
            label="Rejoin"
            isPrimary={isStraying}
            onPress={walk.rejoinRoute}
          />
        </div>
        <div className="actions">
          <ActionButton
            icon={walk.isWalking ? 'pause' : 'play'}
            label={walk.isWalking ? 'Pause' : 'Walk'}
            onPress={() => setWalk({ isWalking: !walk.isWalking })}
          />
          <ActionButton
            icon="arrow-u-left-top"
            label="Turn around"
            onPress={() => setWalk({ isBackward: !walk.isBackward })}
          />
        </div>
        <SliderField
          label="Position"
          value={walk.distanceAlongM}
          minimum={0}
          maximum={walk.route ? getTotalDistanceM(walk.route.points) : 1}
          valueText={`${(walk.distanceAlongM / 1000).toFixed(1)} km`}
          onChange={(distanceAlongM) => setWalk({ distanceAlongM, offsetM: 0, targetOffsetM: 0 })}
        />
      </fieldset>
      <SegmentedField
        label="Speed"
        value={walk.speedFactor}
        options={SPEED_OPTIONS}
        onChange={(speedFactor) => setWalk({ speedFactor })}
      />
    </Section>
  );
}
