import ts from 'typescript';

import type { BundledModule } from './exportedBundle';

const URL_HOST_PATTERN = /\b(?:https?|wss?):\/\/([\w{}.-]+)/g;

/** Identifiers through which JavaScript can start a request. */
const NETWORK_API_NAMES = [
  'createDownloadTask',
  'createUploadTask',
  'downloadAsync',
  'downloadFileAsync',
  'EventSource',
  'fetch',
  'geocodeAsync',
  'getDevicePushTokenAsync',
  'getExpoPushTokenAsync',
  'reverseGeocodeAsync',
  'sendBeacon',
  'uploadAsync',
  'WebSocket',
  'XMLHttpRequest',
];

interface NetworkUsage {
  /** Hosts of the URLs in string and template literals. */
  hosts: string[];
  hasNetworkApi: boolean;
}

/** Inspects the syntax tree, so that comments do not count. */
export function findNetworkUsage({
  path,
  source,
}: Pick<BundledModule, 'path' | 'source'>): NetworkUsage {
  const usage: NetworkUsage = { hosts: [], hasNetworkApi: false };

  function visitNode(node: ts.Node): void {
    if (ts.isIdentifier(node)) {
      usage.hasNetworkApi ||= NETWORK_API_NAMES.includes(node.text);
    } else if (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node)) {
      usage.hosts.push(...[...node.text.matchAll(URL_HOST_PATTERN)].map((match) => match[1]));
    }
    ts.forEachChild(node, visitNode);
  }

  // The text search saves parsing most modules.
  if (source.includes('://') || NETWORK_API_NAMES.some((name) => source.includes(name))) {
    visitNode(ts.createSourceFile(path, source, ts.ScriptTarget.Latest));
  }
  return usage;
}
