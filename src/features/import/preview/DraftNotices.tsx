import type { ReactNode } from 'react';

import { formatLength, formatProximity, joinMeasurement } from '@core/format/measurements';
import { formatCount } from '@core/format/numbers';
import type { RouteDraft } from '@core/route/draft/routeDraft';
import { SIMPLIFICATION_TOLERANCE_M } from '@core/route/draft/simplifyRoute';
import { useSettings } from '@state/storeHooks';
import { Notice } from '@ui/components/Notice';

/** The decoder's substitute for bytes that are not valid in the file's declared encoding. */
const REPLACEMENT_CHARACTER = '\uFFFD';

interface DraftNoticesProps {
  draft: RouteDraft;
  skippedPointCount: number;
}

/** States each way in which the route differs from what its file suggests. */
export function DraftNotices({ draft, skippedPointCount }: DraftNoticesProps): ReactNode {
  const { units } = useSettings();
  const { gapIndices, hasElevation, name, pointCount } = draft.summary;
  const gapDistance = joinMeasurement(formatProximity(draft.gapDistanceM, units));
  const tolerance = joinMeasurement(formatLength(SIMPLIFICATION_TOLERANCE_M, units));
  return (
    <>
      {gapIndices.length > 0 && (
        <Notice
          icon="map-marker-distance"
          title={`${formatCount(gapIndices.length, 'gap')} with no track · ${gapDistance}`}
          description="Gaps are drawn dashed and count towards the distance. There may be no path there."
        />
      )}
      {skippedPointCount > 0 && (
        <Notice
          icon="map-marker-off-outline"
          title={`${formatCount(skippedPointCount, 'point')} skipped`}
          description="Points with no usable position are left out."
        />
      )}
      {name.includes(REPLACEMENT_CHARACTER) && (
        <Notice
          icon="format-letter-case"
          title="Some letters in the name could not be read"
          description="The file was saved in the wrong text encoding. You can correct the name above."
        />
      )}
      {!hasElevation && (
        <Notice
          tone="neutral"
          icon="image-filter-hdr"
          title="No elevation data in this file"
          description="You can follow the route, but it has no profile or climbs."
        />
      )}
      {draft.sourcePointCount > pointCount && (
        <Notice
          tone="neutral"
          icon="vector-polyline"
          title={`Simplified from ${formatCount(draft.sourcePointCount, 'point')}`}
          description={`The line stays within ${tolerance} of the original.`}
        />
      )}
    </>
  );
}
