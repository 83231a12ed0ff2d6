import { findNetworkUsage } from './networkUsage';

function findUsage(source: string) {
  return findNetworkUsage({ path: '/src/example.tsx', source });
}

test.each([
  "const url = 'https://tiles.example/0.png';",
  'const url = `https://tiles.example/${zoom}.png`;',
  'const image = <Image src="https://tiles.example/0.png" />;',
  "const url = 'wss://tiles.example';",
])('finds the host in %s', (source) => {
  expect(findUsage(source).hosts).toEqual(['tiles.example']);
});

test.each([
  'fetch(url);',
  'globalThis.fetch(url);',
  'new XMLHttpRequest();',
  'geocodeAsync(name);',
])('finds the network API in %s', (source) => {
  expect(findUsage(source).hasNetworkApi).toBe(true);
});

test('ignores comments', () => {
  expect(findUsage('// fetch https://tiles.example')).toEqual({ hosts: [], hasNetworkApi: false });
});

test('ignores an identifier that only contains the name of a network API', () => {
  expect(findUsage('tileSource.fetchTile(tile);').hasNetworkApi).toBe(false);
});
