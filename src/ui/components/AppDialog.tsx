import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { RADIUS, SPACING, type Tone } from '../tokens';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { PillButton, type PillButtonProps } from './PillButton';

interface AppDialogProps {
  isVisible: boolean;
  onDismiss: () => void;
  title: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  /** Stacked in order. The first defaults to the primary variant and the others to tonal. */
  actions: PillButtonProps[];
  /** Ignores taps on the backdrop, which would discard the input. */
  hasUnsavedInput?: boolean;
  children?: ReactNode;
}

export function AppDialog({
  isVisible,
  onDismiss,
  title,
  description,
  icon,
  tone = 'warning',
  actions,
  hasUnsavedInput = false,
  children,
}: AppDialogProps): ReactNode {
  if (!isVisible) return null;
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <Dialog
            visible
            dismissable={!hasUnsavedInput}
            dismissableBackButton
            onDismiss={onDismiss}
            style={styles.dialog}
          >
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              style={styles.scrollView}
              contentContainerStyle={styles.content}
            >
              {icon && <IconBadge icon={icon} tone={tone} />}
              <AppText role="heading" variant="title">
                {title}
              </AppText>
              {description !== undefined && (
                <AppText color="onSurfaceVariant">{description}</AppText>
              )}
              {children}
              <View style={styles.actions}>
                {actions.map((action, index) => (
                  <PillButton
                    key={action.label}
                    isCompact
                    variant={index === 0 ? 'primary' : 'tonal'}
                    {...action}
                  />
                ))}
              </View>
            </ScrollView>
          </Dialog>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // On iOS, Paper puts `maxHeight` on an inner view, where less than 100% would clip the content.
  dialog: { flexShrink: 1, maxHeight: '100%', marginVertical: SPACING.md, borderRadius: RADIUS.xl },
  // Cancels the top margin that Dialog adds to its first child.
  scrollView: { marginTop: 0 },
  content: { gap: SPACING.md, padding: SPACING.xl },
  actions: { gap: SPACING.sm, marginTop: SPACING.sm },
});
