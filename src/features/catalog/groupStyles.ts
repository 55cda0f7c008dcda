import type {Style, StyleFamily} from '../../api/schema';
import {splitFoldedWords} from '../../utils/text';

export type StyleGroup = {family: StyleFamily; slugs: string[]};

function matchesPrefixes({nameEn, nameSl, slug}: Style, prefixes: string[]): boolean {
  const words = [nameEn, nameSl, slug].flatMap(name => {
    const nameWords = splitFoldedWords(name);
    // The joined form lets "hiphop" match "Hip hop".
    return [...nameWords, nameWords.join('')];
  });
  return prefixes.every(prefix => words.some(word => word.startsWith(prefix)));
}

/** Groups by family the styles that match `searchText` in either language, ignoring diacritics. */
export function groupStyles(styles: readonly Style[], searchText = ''): StyleGroup[] {
  const prefixes = splitFoldedWords(searchText);
  const matches = styles.filter(style => matchesPrefixes(style, prefixes));
  const families = [...new Set(matches.map(style => style.family))];

  return families.map(family => ({
    family,
    slugs: matches.filter(style => style.family === family).map(style => style.slug),
  }));
}
