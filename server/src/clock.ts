export interface Clock {
  getNowMs(): number;
}

export const systemClock: Clock = { getNowMs: () => Date.now() };

export function formatInstant(epochMs: number): string {
  return new Date(epochMs).toISOString();
}
