import type { ReactNode } from 'react';

import { formatByteSize } from '@core/format/measurements';
import { formatCount } from '@core/format/numbers';
import type { OfflineArea, StopReason } from '@core/tiles/types';
import { selectTimeLeftMs } from '@state/offlineMaps/selectors';
import { useOfflineMapStore } from '@state/storeHooks';
import { Notice, type NoticeProps } from '@ui/components/Notice';
import { StatRow } from '@ui/components/StatRow';
import { formatZoomRange, STOP_NOTICES } from '@ui/offlineArea/areaMessages';
import { DownloadProgress } from '@ui/offlineArea/DownloadProgress';

/** A smaller area or a lower zoom gets around these. */
const AVOIDABLE_REASONS: (StopReason | null)[] = [
  'insufficientSpace',
  'tilesNotFound',
  'blankTiles',
];

const PAUSED_NOTICE: NoticeProps = {
  icon: 'pause-circle-outline',
  tone: 'neutral',
  title: 'The map is not ready yet',
  description: 'The finished tiles are kept. Resume before you set off.',
};

const STATUS_NOTICES: Record<OfflineArea['status'], NoticeProps> = {
  queued: {
    icon: 'clock-outline',
    tone: 'neutral',
    title: 'Another map is downloading',
    description: 'This one starts by itself as soon as that one has finished.',
  },
  downloading: {
    icon: 'information-outline',
    tone: 'neutral',
    title: 'Keep Handrail open and the screen on',
    description: 'You can close this sheet and use the rest of the app while the map downloads.',
  },
  paused: PAUSED_NOTICE,
  failed: PAUSED_NOTICE,
  complete: {
    icon: 'check-circle',
    tone: 'success',
    title: 'Every tile is on this phone',
    description: 'The map works with no signal, and in flight mode.',
  },
};

interface AreaSummaryProps {
  area: OfflineArea;
  onChangeArea: () => void;
}

/** The state of a saved area, from queued to complete. */
export function AreaSummary({ area, onChangeArea }: AreaSummaryProps): ReactNode {
  const timeLeftMs = useOfflineMapStore((state) => selectTimeLeftMs(state, area));
  const stopNotice = area.stopReason && STOP_NOTICES[area.stopReason];
  const isAvoidable = AVOIDABLE_REASONS.includes(area.stopReason);
  return (
    <>
      <Notice
        {...(stopNotice ?? STATUS_NOTICES[area.status])}
        actions={isAvoidable ? [{ label: 'Change area or zoom', onPress: onChangeArea }] : []}
      />
      {area.status !== 'complete' && <DownloadProgress area={area} timeLeftMs={timeLeftMs} />}
      <StatRow
        stats={[
          { label: 'Tiles', value: formatCount(area.tileTotal) },
          { label: 'Saved', ...formatByteSize(area.bytes) },
          { label: 'Zoom', value: formatZoomRange(area) },
        ]}
      />
    </>
  );
}
