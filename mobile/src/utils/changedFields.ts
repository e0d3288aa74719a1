/** A form that sends only these does not revert someone else's change to another field. */
export function pickChangedFields<Values extends object>(
  stored: Partial<Values>,
  values: Values,
): Partial<Values> {
  const changes: Partial<Values> = {};
  for (const key in values) {
    if (JSON.stringify(values[key]) !== JSON.stringify(stored[key])) changes[key] = values[key];
  }
  return changes;
}
