import { pressControl } from './renderApp';
import { createFakeDocument } from '../fakes/fakeDocumentSource';
import type { FakeServices } from '../fakes/fakeServices';

/** From the Routes screen, opens the file picker and chooses `hike.gpx` with `content`. */
export async function pickGpxFile(fakes: FakeServices, content: string): Promise<void> {
  fakes.documentSource.pickResult = createFakeDocument('hike.gpx', content);
  await pressControl('Import a route');
}
