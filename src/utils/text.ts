const COMBINING_MARKS = /[\u0300-\u036f]/g;
const WORD_SEPARATORS = /[^\p{L}\p{N}]+/u;
// These letters have no Unicode decomposition.
const FOLDED_LETTERS: Record<string, string> = {đ: 'd', ł: 'l', ø: 'o', ß: 'ss', æ: 'ae', ı: 'i'};

/** Counts Unicode code points after trimming, as the server does. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}

/** Returns the words of `text` in lower case and without diacritics. */
export function splitFoldedWords(text: string): string[] {
  const letters = [...text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase()];
  const foldedText = letters.map(letter => FOLDED_LETTERS[letter] ?? letter).join('');
  return foldedText.split(WORD_SEPARATORS).filter(Boolean);
}

/** Reports whether each of `prefixes` starts one of `words`. */
export function matchesPrefixes(words: readonly string[], prefixes: readonly string[]): boolean {
  return prefixes.every(prefix => words.some(word => word.startsWith(prefix)));
}

/** The result of `condition && text`. */
export type OptionalText = string | false | null | undefined;

/** Prevents a line break inside a short `text`. */
export function makeNonBreaking(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}

/** Joins the facts that are present: `School · Ljubljana · 1.2 km`. */
export function joinFacts(facts: readonly OptionalText[]): string {
  return facts.filter(Boolean).join(' · ');
}
