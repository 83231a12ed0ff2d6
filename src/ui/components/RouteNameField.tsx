import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { MAX_ROUTE_NAME_LENGTH, normalizeRouteName } from '@core/route/routeName';

import { useAppTheme } from '../theme';
import { RADIUS, SPACING } from '../tokens';
import { AppText } from './AppText';

export interface RouteNameFieldProps {
  value: string;
  onChange: (value: string) => void;
  onSubmit?: () => void;
  autoFocus?: boolean;
}

/** Shows its own error while `value` is blank. */
export function RouteNameField({
  value,
  onChange,
  onSubmit,
  autoFocus = false,
}: RouteNameFieldProps): ReactNode {
  const { colors, dark: isDark } = useAppTheme();
  const isBlank = normalizeRouteName(value) === '';
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label" color="onSurfaceVariant">
        Route name
      </AppText>
      <TextInput
        mode="outlined"
        aria-label="Route name"
        value={value}
        onChangeText={onChange}
        onSubmitEditing={() => onSubmit?.()}
        autoFocus={autoFocus}
        autoCorrect={false}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        returnKeyType="done"
        maxLength={MAX_ROUTE_NAME_LENGTH}
        error={isBlank}
        outlineStyle={styles.outline}
        style={{ backgroundColor: colors.surface }}
      />
      {isBlank && (
        <AppText accessibilityLiveRegion="polite" variant="caption" color="error">
          {`Enter a name of 1 to ${MAX_ROUTE_NAME_LENGTH} characters.`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  outline: { borderRadius: RADIUS.md },
});
