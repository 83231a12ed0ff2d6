import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_SELECTABLE_ZOOM } from '@core/tiles/downloadLimits';
import type { AreaSelection } from '@core/tiles/types';
import { useServices } from '@state/storeHooks';
import { AppText } from '@ui/components/AppText';
import { IconAction } from '@ui/components/IconAction';
import { formatZoomRange } from '@ui/offlineArea/areaMessages';
import { useColors } from '@ui/theme';
import { RADIUS, SPACING } from '@ui/tokens';

import { describeDetail } from './downloadMessages';

interface ZoomRangeFieldProps {
  selection: AreaSelection;
  onChange: (patch: Partial<AreaSelection>) => void;
}

export function ZoomRangeField({ selection, onChange }: ZoomRangeFieldProps): ReactNode {
  const { tileSource } = useServices();
  const { minZoom, maxZoom } = selection;
  return (
    <View style={styles.field}>
      <View accessible aria-live="polite" style={styles.header}>
        <AppText variant="bodyBold">{`Zoom ${formatZoomRange(selection)}`}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {describeDetail(maxZoom)}
        </AppText>
      </View>
      <View style={styles.steppers}>
        <ZoomStepper
          caption="From"
          name="lowest zoom"
          value={minZoom}
          limits={[MIN_SELECTABLE_ZOOM, maxZoom]}
          onChange={(value) => onChange({ minZoom: value })}
        />
        <ZoomStepper
          caption="To"
          name="highest zoom"
          value={maxZoom}
          limits={[minZoom, tileSource.maxZoom]}
          onChange={(value) => onChange({ maxZoom: value })}
        />
      </View>
    </View>
  );
}

interface ZoomStepperProps {
  caption: string;
  /** Completes the accessible names of the two buttons. */
  name: string;
  value: number;
  limits: [minimum: number, maximum: number];
  onChange: (value: number) => void;
}

function ZoomStepper({ caption, name, value, limits, onChange }: ZoomStepperProps): ReactNode {
  const [minimum, maximum] = limits;
  return (
    <View style={[styles.stepper, { borderColor: useColors().outline }]}>
      <IconAction
        icon="minus"
        label={`Decrease ${name}, now ${value}`}
        isDisabled={value <= minimum}
        onPress={() => onChange(value - 1)}
      />
      <View aria-hidden style={styles.value}>
        <AppText variant="label" color="onSurfaceVariant" allowFontScaling={false}>
          {caption}
        </AppText>
        <AppText variant="heading">{value}</AppText>
      </View>
      <IconAction
        icon="plus"
        label={`Increase ${name}, now ${value}`}
        isDisabled={value >= maximum}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  steppers: { flexDirection: 'row', gap: SPACING.sm },
  stepper: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.xl,
    borderWidth: 1,
  },
  value: { flex: 1, alignItems: 'center' },
});
