function normalizeForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}

/** Whether `text` contains every word of `search`, ignoring case, accents and apostrophes. */
export function matchesSearch(text: string, search: string): boolean {
  const normalizedText = normalizeForSearch(text);
  return normalizeForSearch(search)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-GB')} ${count === 1 ? singular : plural}`;
}

/** Such as "Lobby, Gate" or "Lobby and 4 more", for a row whose detail view has the full list. */
export function formatNameSummary(names: string[]): string {
  return names.length <= 2 ? names.join(', ') : `${names[0]} and ${names.length - 1} more`;
}
