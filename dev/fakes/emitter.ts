import type { Unsubscribe } from '@services/subscription';

export interface Emitter<Value> {
  emit: (value: Value) => void;
  subscribe: (listener: (value: Value) => void) => Unsubscribe;
  getSubscriptionCount: () => number;
}

/** Like a native emitter, it calls a listener once for each time that it was subscribed. */
export function createEmitter<Value>(): Emitter<Value> {
  const subscriptions = new Set<{ listener: (value: Value) => void }>();
  return {
    emit(value) {
      for (const { listener } of [...subscriptions]) listener(value);
    },
    subscribe(listener) {
      const subscription = { listener };
      subscriptions.add(subscription);
      return () => void subscriptions.delete(subscription);
    },
    getSubscriptionCount: () => subscriptions.size,
  };
}
