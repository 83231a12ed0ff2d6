import { addProtocol, setWorkerUrl } from 'maplibre-gl';

import type { FileStore } from '@services/fileStore';

import { FILE_SCHEME } from '../services/browserStorage';

export function configureMapLibre(fileStore: FileStore): void {
  // Metro emits no worker, so it is served as a static file.
  setWorkerUrl('/maplibre/maplibre-gl-worker.mjs');

  addProtocol(FILE_SCHEME, async ({ url }) => {
    const path = url.slice(`${FILE_SCHEME}://`.length);
    if (!(await fileStore.getFileInfo(path))) {
      // Status 404 makes maplibre-gl enlarge an ancestor, as MapLibre Native does.
      throw Object.assign(new Error(`No file is stored at ${path}`), { status: 404 });
    }
    const bytes = await fileStore.readBytes(path);
    return { data: bytes.slice().buffer };
  });
}
