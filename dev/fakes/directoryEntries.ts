import type { DirectoryEntry } from '@services/fileStore';

/** Returns the prefix shared by all paths under `directoryPath`, which is empty for the root. */
export function getPathPrefix(directoryPath: string): string {
  return directoryPath === '' ? '' : `${directoryPath}/`;
}

/** Derives the direct children of `directoryPath` from a flat list of file paths. */
export function listDirectoryEntries(
  filePaths: Iterable<string>,
  directoryPath: string,
): DirectoryEntry[] {
  const prefix = getPathPrefix(directoryPath);
  const entriesByName = new Map<string, DirectoryEntry>();
  for (const filePath of filePaths) {
    if (!filePath.startsWith(prefix)) continue;
    const segments = filePath.slice(prefix.length).split('/');
    entriesByName.set(segments[0], { name: segments[0], isDirectory: segments.length > 1 });
  }
  return [...entriesByName.values()];
}
