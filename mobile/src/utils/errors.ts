/** For a failure that the user cannot act on. The message goes to the device's log only. */
export function logError(error: unknown): void {
  console.warn(error instanceof Error ? `${error.name}: ${error.message}` : error);
}
