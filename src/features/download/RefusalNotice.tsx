import type { ReactNode } from 'react';

import { formatByteSize, joinMeasurement } from '@core/format/measurements';
import { formatCount } from '@core/format/numbers';
import {
  computeSpaceDeficitBytes,
  findLargestSelection,
  MAX_TILE_COUNT,
} from '@core/tiles/downloadLimits';
import { Notice, type NoticeProps } from '@ui/components/Notice';
import { formatZoomRange, OFFLINE_MESSAGE } from '@ui/offlineArea/areaMessages';

import type { SelectionForm } from './useSelectionForm';

/** Offers the largest selection that fits, if there is one. */
function createReductionActions(form: SelectionForm): NoticeProps['actions'] {
  const reduced = findLargestSelection(form.planner, form.selection, form.freeBytes);
  if (!reduced) return [];
  const shapeSuffix = reduced.shape === form.selection.shape ? '' : ' along the route';
  const label = `Use zoom ${formatZoomRange(reduced)}${shapeSuffix}`;
  return [{ label, onPress: () => form.changeSelection(reduced) }];
}

export function RefusalNotice({ form }: { form: SelectionForm }): ReactNode {
  switch (form.refusal) {
    case null:
      return null;
    case 'offline':
      return (
        <Notice
          icon="wifi-off"
          title={OFFLINE_MESSAGE}
          description="Turn on Wi-Fi or mobile data. Following and alerts work without a map too."
        />
      );
    case 'tooLarge':
      return (
        <Notice
          icon="arrow-expand-all"
          title="Area too large, reduce zoom."
          description={`A map can have up to ${formatCount(MAX_TILE_COUNT, 'tile')}.`}
          actions={createReductionActions(form)}
        />
      );
    case 'insufficientSpace': {
      const deficitBytes = computeSpaceDeficitBytes(form.estimate.sizeBytes, form.freeBytes);
      return (
        <Notice
          icon="database-alert-outline"
          title="Not enough free space"
          description={`Free up ${joinMeasurement(formatByteSize(deficitBytes))} on this phone, or delete a map in Offline Maps.`}
          actions={createReductionActions(form)}
        />
      );
    }
    case 'writeFailed':
      return (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          title="The download could not start"
          description="Try again. If it keeps failing, restart Handrail."
        />
      );
  }
}
