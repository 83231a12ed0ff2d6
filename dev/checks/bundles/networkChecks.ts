import { assertSameMembers, type Checks } from '../checkRunner';
import type { ExportedBundle } from './exportedBundle';
import { findNetworkUsage } from './networkUsage';

/** docs/privacy.md states why none of these sends a request of its own. */
const PACKAGES_WITH_NETWORK_APIS = [
  '@react-native-community/netinfo',
  'expo',
  'expo-asset',
  'expo-audio',
  'expo-file-system',
  'expo-font',
  'expo-location',
  'expo-notifications',
  'expo-router',
  'react-native',
  'react-native-svg',
  'whatwg-fetch',
];

export function createNetworkChecks({ modules }: ExportedBundle): Checks {
  const usages = modules.map((module) => ({ ...module, ...findNetworkUsage(module) }));
  const appUsages = usages.filter(({ packageName }) => packageName === null);

  return {
    "the tile server is the only host in the app's code": () => {
      const hosts = appUsages.flatMap((usage) => usage.hosts);
      assertSameMembers(hosts, ['{s}.tile.opentopomap.org']);
    },
    "the tile source is the only user of a network API in the app's code": () => {
      const paths = appUsages.filter((usage) => usage.hasNetworkApi).map((usage) => usage.path);
      assertSameMembers(paths, ['/src/device/httpTileSource.ts']);
    },
    'only the expected libraries contain a network API': () => {
      const packageNames = usages
        .filter((usage) => usage.hasNetworkApi)
        .flatMap((usage) => usage.packageName ?? []);
      assertSameMembers(packageNames, PACKAGES_WITH_NETWORK_APIS);
    },
  };
}
