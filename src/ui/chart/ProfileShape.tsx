import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { PlotSize } from '@core/chart/chartScale';
import type { ProfileDrawing } from '@core/chart/profileDrawing';

import { useColors } from '../theme';

const LINE_WIDTH = 2;

interface ProfileShapeProps {
  drawing: ProfileDrawing;
  size: PlotSize;
  /** Draws in gray, for the part that has been walked. */
  isCovered?: boolean;
}

/** The profile line over its grade colors, positioned at the bottom left of the parent. */
export const ProfileShape = memo(function ProfileShape({
  drawing: { areaPaths, linePath },
  size: { width, height },
  isCovered = false,
}: ProfileShapeProps): ReactNode {
  const colors = useColors();
  // The extra height keeps the stroke from being clipped at the summit.
  const svgHeight = height + LINE_WIDTH;
  return (
    <Svg
      width={width}
      height={svgHeight}
      viewBox={`0 ${-LINE_WIDTH} ${width} ${svgHeight}`}
      style={styles.shape}
    >
      {isCovered ? (
        <Path d={areaPaths.low} fill={colors.surfaceVariant} />
      ) : (
        <>
          <Path d={areaPaths.low} fill={colors.gradeLow} />
          <Path d={areaPaths.medium} fill={colors.gradeMedium} />
          <Path d={areaPaths.high} fill={colors.gradeHigh} />
        </>
      )}
      <Path
        d={linePath}
        fill="none"
        stroke={isCovered ? colors.routeCovered : colors.onSurface}
        strokeWidth={LINE_WIDTH}
        strokeLinejoin="round"
      />
    </Svg>
  );
});

const styles = StyleSheet.create({
  shape: { position: 'absolute', left: 0, bottom: 0 },
});
