import type {Style, StyleFamily} from '../../api/schema';
import {matchesPrefixes, splitFoldedWords} from '../../utils/text';

export type StyleGroup = {family: StyleFamily; slugs: string[]};

function listSearchWords({nameEn, nameSl, slug}: Style): string[] {
  return [nameEn, nameSl, slug].flatMap(name => {
    const nameWords = splitFoldedWords(name);
    // The joined form lets "hiphop" match "Hip hop".
    return [...nameWords, nameWords.join('')];
  });
}

/** Groups by family the styles that match `searchText` in either language, ignoring diacritics. */
export function groupStyles(styles: readonly Style[], searchText = ''): StyleGroup[] {
  const prefixes = splitFoldedWords(searchText);
  const matches = styles.filter(style => matchesPrefixes(listSearchWords(style), prefixes));
  const families = [...new Set(matches.map(style => style.family))];

  return families.map(family => ({
    family,
    slugs: matches.filter(style => style.family === family).map(style => style.slug),
  }));
}
