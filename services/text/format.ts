export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function formatWidth(widthU: number): string {
  return `${widthU}U`;
}

export function formatMillimetres(millimetres: number): string {
  return `${millimetres.toFixed(1)} mm`;
}

export function joinWords(words: readonly string[], conjunction: 'and' | 'or' = 'and'): string {
  if (words.length < 2) return words.join('');
  return `${words.slice(0, -1).join(', ')} ${conjunction} ${words.at(-1)}`;
}

/** For monospaced text only: the proportional Overpass gives the middle dot no width. */
export function joinDetails(details: readonly (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
