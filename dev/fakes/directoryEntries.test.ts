import { listDirectoryEntries } from './directoryEntries';

test('lists each direct child once', () => {
  const entries = listDirectoryEntries(['tiles/1/a.png', 'tiles/1/b.png', 'tiles/index'], 'tiles');

  expect(entries).toEqual([
    { name: '1', isDirectory: true },
    { name: 'index', isDirectory: false },
  ]);
});

test('ignores a sibling whose name starts with the directory name', () => {
  expect(listDirectoryEntries(['tiles/10/a.png'], 'tiles/1')).toEqual([]);
});
