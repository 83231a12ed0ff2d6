import type { PhoneSettings, PhoneStore } from '../phoneStore';

interface SettingsDialog {
  title: string;
  message: string;
  patchesByLabel: Record<string, Partial<PhoneSettings>>;
}

export const LOCATION_PROMPT: SettingsDialog = {
  title: 'Allow “Handrail” to use your location?',
  message: 'Simulated system prompt',
  patchesByLabel: {
    'Allow while using the app': { locationAccess: 'granted' },
    'Allow approximate location': { locationAccess: 'approximate' },
    'Don’t allow': { locationAccess: 'denied' },
  },
};

export const NOTIFICATION_PROMPT: SettingsDialog = {
  title: 'Allow “Handrail” to send notifications?',
  message: 'Simulated system prompt',
  patchesByLabel: {
    Allow: { notificationAccess: 'granted' },
    'Don’t allow': { notificationAccess: 'denied' },
  },
};

export const SYSTEM_SETTINGS: SettingsDialog = {
  title: 'System settings',
  message: 'Simulated. Handrail is in the background.',
  patchesByLabel: {
    'Turn on precise location': { locationAccess: 'granted' },
    'Allow notifications': { notificationAccess: 'granted' },
    'Back to Handrail': {},
  },
};

/** Resolves when a choice has been made and its patch applied. */
export function showSettingsDialog(
  phoneStore: PhoneStore,
  { title, message, patchesByLabel }: SettingsDialog,
): Promise<void> {
  return new Promise((resolve) => {
    const actions = Object.entries(patchesByLabel).map(([label, patch]) => ({
      label,
      onPress: (): void => {
        phoneStore.setState({ ...patch, systemDialog: null });
        resolve();
      },
    }));
    phoneStore.setState({ systemDialog: { title, message, actions } });
  });
}
