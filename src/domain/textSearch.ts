const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;

/** Removes the differences that a search ignores: case, accents, width, kana and punctuation. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f.'’"“”]/g, '')
    .replace(/[ぁ-ゖ]/g, kana =>
      String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA_OFFSET),
    )
    .replace(/[\s\-–・,:]+/g, ' ')
    .trim();
}

/** Returns the items with a term that contains `query`: exact matches, then prefixes, then others. */
export function searchItems<Item>(
  items: readonly Item[],
  query: string,
  getTerms: (item: Item) => readonly string[],
): Item[] {
  const normalizedQuery = normalizeSearchText(query);
  const entries = items.map(item => ({ item, terms: getTerms(item).map(normalizeSearchText) }));
  const findMatches = (isMatch: (term: string) => boolean): Item[] =>
    entries.filter(({ terms }) => terms.some(isMatch)).map(({ item }) => item);

  return [
    ...new Set([
      ...findMatches(term => term === normalizedQuery),
      ...findMatches(term => term.startsWith(normalizedQuery)),
      ...findMatches(term => term.includes(normalizedQuery)),
    ]),
  ];
}
