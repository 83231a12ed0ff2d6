import { createContext, type ReactNode, use, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';

import { RADIUS, SPACING } from '../tokens';

const SNACKBAR_DURATION_MS = 5000;

type ShowSnackbar = (message: string) => void;

const SnackbarContext = createContext<ShowSnackbar | null>(null);

export function SnackbarProvider({ children }: { children: ReactNode }): ReactNode {
  const [message, setMessage] = useState<string | null>(null);
  const dismissSnackbar = (): void => setMessage(null);
  return (
    <SnackbarContext value={setMessage}>
      {/* A second host puts sheets and dialogs inside this context, and under the message. */}
      <Portal.Host>{children}</Portal.Host>
      {message !== null && (
        <Portal key={message}>
          <Snackbar
            visible
            duration={SNACKBAR_DURATION_MS}
            onDismiss={dismissSnackbar}
            onIconPress={dismissSnackbar}
            iconAccessibilityLabel="Hide message"
            style={styles.snackbar}
          >
            {message}
          </Snackbar>
        </Portal>
      )}
    </SnackbarContext>
  );
}

/** Returns a function that shows a short message above every screen and sheet. */
export function useSnackbar(): ShowSnackbar {
  const showSnackbar = use(SnackbarContext);
  if (!showSnackbar) throw new Error('useSnackbar requires a SnackbarProvider ancestor');
  return showSnackbar;
}

const styles = StyleSheet.create({
  snackbar: { margin: SPACING.lg, borderRadius: RADIUS.md },
});
