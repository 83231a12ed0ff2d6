import { createSerialQueue } from '@core/serialQueue';
import type { Logger } from '@services/system';

type Release = () => void | Promise<void>;

type ResourceStatus = 'off' | 'starting' | 'active' | 'failed';

interface ResourceDefinition<Options> {
  name: string;
  acquire: (options: Options) => Promise<Release>;
  /** Called when the latest request has become `active` or `failed`. */
  onSettled?: () => void;
}

export interface ManagedResource<Options> {
  /** Holds the resource with `options`, or releases it for false. An equal request has no effect. */
  request: (options: Options | false) => void;
  /** Repeats the latest request if it has failed. */
  retry: () => void;
  getStatus: () => ResourceStatus;
}

/**
 * Wraps a resource that is acquired asynchronously. Requests run one at a time and each releases
 * what the previous one acquired, so a release that overtakes an acquisition still takes effect.
 */
export function createManagedResource<Options>(
  logger: Logger,
  { name, acquire, onSettled }: ResourceDefinition<Options>,
): ManagedResource<Options> {
  const enqueueOperation = createSerialQueue();
  let latestRequest: { options: Options | false } = { options: false };
  let status: ResourceStatus = 'off';
  let release: Release | null = null;

  async function releaseResource(): Promise<void> {
    try {
      await release?.();
    } catch (error) {
      logger.logError(`Failed to release ${name}`, error);
    }
    release = null;
  }

  async function acquireResource(options: Options): Promise<ResourceStatus> {
    try {
      release = await acquire(options);
      return 'active';
    } catch (error) {
      logger.logError(`Failed to acquire ${name}`, error);
      return 'failed';
    }
  }

  function enqueueRequest(options: Options | false): void {
    const request = { options };
    latestRequest = request;
    status = options === false ? 'off' : 'starting';
    void enqueueOperation(async () => {
      await releaseResource();
      if (options === false || request !== latestRequest) return;
      const outcome = await acquireResource(options);
      if (request !== latestRequest) return;
      status = outcome;
      onSettled?.();
    });
  }

  return {
    request(options) {
      if (options !== latestRequest.options) enqueueRequest(options);
    },
    retry() {
      if (status === 'failed') enqueueRequest(latestRequest.options);
    },
    getStatus: () => status,
  };
}
