import { useSyncExternalStore } from 'react';

function subscribeToSeconds(listener: () => void): () => void {
  const timer = setInterval(listener, 1000);
  return () => clearInterval(timer);
}

function getClockTime(): string {
  return new Date().toLocaleTimeString('en-GB', { hour: 'numeric', minute: '2-digit' });
}

export function useClockTime(): string {
  return useSyncExternalStore(subscribeToSeconds, getClockTime);
}
