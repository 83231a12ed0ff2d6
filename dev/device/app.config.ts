// Lets this file import a TypeScript module.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import rootConfig from '../../app.config';

const { name, slug, version, scheme, platforms, userInterfaceStyle } = rootConfig;

/** Only what the dev server needs. The other fields have paths that are relative to the root. */
const config: ExpoConfig = { name, slug, version, scheme, platforms, userInterfaceStyle };

export default config;
