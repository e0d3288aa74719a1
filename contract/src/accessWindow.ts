/** ISO instants. A missing bound does not restrict. */
interface AccessWindow {
  validFrom?: string | null;
  validTo?: string | null;
}

export function isWindowOrdered({ validFrom, validTo }: AccessWindow): boolean {
  return !validFrom || !validTo || Date.parse(validFrom) < Date.parse(validTo);
}

/** The zod issue for a window that fails `isWindowOrdered`. */
export const WINDOW_ORDER_ISSUE = { path: ['validTo'], error: 'Choose an end after the start' };
