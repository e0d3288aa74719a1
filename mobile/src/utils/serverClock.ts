let clockOffsetMs = 0;

export function setServerTime(serverTimeMs: number): void {
  clockOffsetMs = serverTimeMs - Date.now();
}

/** The backend's clock in epoch milliseconds, estimated from its latest response. */
export function getServerTime(): number {
  return Date.now() + clockOffsetMs;
}
