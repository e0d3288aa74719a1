/** Returns the words and numbers of `name`, without case, accents and punctuation. */
export function getNameKey(name: string): string {
  const foldedName = name
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|['’]/g, '')
    .toLowerCase();
  return foldedName.match(/[\p{L}\p{M}]+|\p{N}+/gu)?.join(' ') ?? foldedName;
}

/** Finds records by a name as people write it. */
export class NameIndex<Item extends { name: string }> {
  private readonly itemsByKey = new Map<string, Set<Item>>();

  constructor(
    items: Item[],
    private readonly getKey: (name: string) => string = getNameKey,
  ) {
    for (const item of items) this.addItem(item);
  }

  addItem(item: Item): void {
    const key = this.getKey(item.name);
    this.itemsByKey.set(key, (this.itemsByKey.get(key) ?? new Set<Item>()).add(item));
  }

  removeItem(item: Item): void {
    this.itemsByKey.get(this.getKey(item.name))?.delete(item);
  }

  listMatches(name: string): Item[] {
    return [...(this.itemsByKey.get(this.getKey(name)) ?? [])];
  }
}

/** Narrows `matches` to those with exactly `name`, if any has it. */
export function preferExactName<Item extends { name: string }>(
  matches: Item[],
  name: string,
): Item[] {
  const exactMatches = matches.filter((item) => item.name === name);
  return exactMatches.length > 0 ? exactMatches : matches;
}
