const SHORT_WORD_PATTERN = /^\p{Script=Latin}{1,2}$/u;

export interface SqlCondition {
  sql: string;
  bind: Record<string, unknown>;
}

/** Returns a condition on the memberships alias `m`: its name or email contains every word of `search`. */
export function createSearchCondition(search: string): SqlCondition {
  const words = new Set(search.match(/[^\s-]+/g));
  // A leading space anchors a short word to the start of a word, which the trigram index can find.
  const bind = Object.fromEntries(
    [...words].map((word, index) => [
      `word${index}`,
      SHORT_WORD_PATTERN.test(word) ? ` ${word}` : word,
    ]),
  );
  // Escaping follows normalisation, because unaccent converts characters such as ％ to wildcards.
  const conditions = Object.keys(bind).map(
    (name) =>
      String.raw`m.search_text LIKE '%' || regexp_replace(normalize_search_text($${name}), '[\\%_]', '\\\&', 'g') || '%'`,
  );
  return { sql: ['true', ...conditions].join(' AND '), bind };
}
