import type { ExpoConfig } from 'expo/config';

import { version } from '../../package.json';

/** Only what the dev server needs. The native build comes from the configuration in the root. */
const config: ExpoConfig = {
  name: 'Handrail',
  slug: 'handrail',
  version,
  scheme: 'handrail',
  platforms: ['android', 'ios'],
  userInterfaceStyle: 'automatic',
};

export default config;
