import type { Services } from '@services/services';
import { createStores, loadStores, type Stores } from '@state/createStores';

/** Starts the app without its screens. */
export async function launchStores(services: Services): Promise<Stores> {
  const stores = createStores(services);
  await loadStores(services, stores);
  return stores;
}
