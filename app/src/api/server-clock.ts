import { MINUTE_MS, parseHttpDate } from '@airport/domain/time';
import { useSyncExternalStore } from 'react';

/** Smaller differences can come from caches and latency, so the device's clock is kept. */
const MIN_CORRECTION_MS = 5 * MINUTE_MS;
const MAX_RESPONSE_AGE_SECONDS = 120;

let clockOffsetMs = 0;
const offsetListeners = new Set<() => void>();

/** Returns the current time, corrected if the server has shown that the device's clock is wrong. */
export function getNowMs(): number {
  return Date.now() + clockOffsetMs;
}

/** Compares the device's clock with a response that caches keep for at most a minute. */
export function synchronizeClock(headers: Pick<Headers, 'get'>): void {
  const serverMs = parseHttpDate(headers.get('date') ?? '');
  if (serverMs === null || Number(headers.get('age')) > MAX_RESPONSE_AGE_SECONDS) return;
  const differenceMs = serverMs - Date.now();
  clockOffsetMs = Math.abs(differenceMs) >= MIN_CORRECTION_MS ? differenceMs : 0;
  offsetListeners.forEach((listener) => listener());
}

function subscribeToOffset(listener: () => void): () => void {
  offsetListeners.add(listener);
  return () => offsetListeners.delete(listener);
}

/** Returns `getNowMs() - Date.now()`, rounded to the minute so that latency does not change it. */
export function useClockOffsetMs(): number {
  return useSyncExternalStore(subscribeToOffset, () => Math.round(clockOffsetMs / MINUTE_MS) * MINUTE_MS);
}
