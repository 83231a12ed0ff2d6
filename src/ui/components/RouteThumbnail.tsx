import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { ThumbnailPoint } from '@core/route/types';

import { useColors } from '../theme';
import { RADIUS } from '../tokens';
import { Card } from './Card';
import { ContourTexture } from './ContourTexture';

/** A list draws many thumbnails, so each gets a few curves instead of the full texture. */
const SMALL_CONTOUR_PATH =
  'M-16 22C4 20 20 6 24-16M-16 54C22 52 52 26 58-16M-16 88C16 80 40 78 60 54S84 8 100-16M4 116C30 100 62 104 82 78S102 38 116 30M66 116C90 112 104 98 116 78';

interface RouteThumbnailProps {
  points: ThumbnailPoint[];
  /** Height in dp, and also the width unless `isWide` is set. */
  size: number;
  isWide?: boolean;
  /** Draws the start dot at the last point. */
  isReversed?: boolean;
  /** Each index `i` draws the segment from point `i` to `i + 1` dashed. */
  gapIndices?: number[];
}

export function RouteThumbnail({
  points,
  size,
  isWide = false,
  isReversed = false,
  gapIndices = [],
}: RouteThumbnailProps): ReactNode {
  const colors = useColors();
  const margin = isWide ? 12 : 16;
  const viewBoxSize = 100 + 2 * margin;
  const unitsPerDp = viewBoxSize / size;
  const lineWidth = (isWide ? 4 : 2.2) * unitsPerDp;
  const start = points.at(isReversed ? -1 : 0);
  const trackPath = points
    .map(
      (point, index) => (index === 0 || gapIndices.includes(index - 1) ? 'M' : 'L') + point.join(),
    )
    .join('');
  const gapPath = gapIndices
    .map((index) => `M${points[index].join()}L${points[index + 1].join()}`)
    .join('');
  return (
    <Card
      aria-hidden
      style={[{ height: size }, !isWide && { width: size, borderRadius: RADIUS.md }]}
    >
      {isWide && <ContourTexture />}
      <View style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`${-margin} ${-margin} ${viewBoxSize} ${viewBoxSize}`}
        >
          {!isWide && (
            <Path
              d={SMALL_CONTOUR_PATH}
              fill="none"
              stroke={colors.contour}
              strokeWidth={unitsPerDp}
            />
          )}
          {gapIndices.length > 0 && (
            <Path
              d={gapPath}
              stroke={colors.routeLine}
              strokeWidth={lineWidth / 2}
              strokeDasharray={[lineWidth, lineWidth]}
            />
          )}
          <Path
            d={trackPath}
            fill="none"
            stroke={colors.routeLine}
            strokeWidth={lineWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          {start && (
            <Circle
              cx={start[0]}
              cy={start[1]}
              r={lineWidth * 1.6}
              fill={colors.primary}
              stroke={colors.surface}
              strokeWidth={lineWidth / 2}
            />
          )}
        </Svg>
      </View>
    </Card>
  );
}
