import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme';
import { RADIUS, SPACING, TOUCH_TARGET } from '../tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface SegmentedChoiceProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice. Weight marks the selected option as well as color. */
export function SegmentedChoice<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedChoiceProps<Value>): ReactNode {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { borderColor: colors.outline }]}
    >
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.option,
              index > 0 && { borderLeftWidth: 1, borderColor: colors.outline },
              isSelected && { backgroundColor: colors.successContainer },
            ]}
          >
            <AppText
              variant={isSelected ? 'captionBold' : 'caption'}
              color={isSelected ? 'onSuccessContainer' : 'onSurface'}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', borderRadius: RADIUS.xl, borderWidth: 1, overflow: 'hidden' },
  option: {
    flex: 1,
    minHeight: TOUCH_TARGET.minimum,
    justifyContent: 'center',
    padding: SPACING.xs,
  },
  label: { textAlign: 'center' },
});
