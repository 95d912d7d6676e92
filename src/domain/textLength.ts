/** Counts the code points of trimmed `text`, as the server does, so an emoji is one character. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}

/** Returns `text` trimmed and cut to `maxLength` code points, never inside a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return [...text.trim()].slice(0, maxLength).join('');
}
