import {createSelector} from '@reduxjs/toolkit';
import type {Language, ProfileCard, Style, StyleFamily} from '../../api/schema';
import {useLanguage} from '../../i18n/useLanguage';
import {useListStylesQuery} from './api';

interface StyleCatalog {
  /** In catalog order; empty until it has loaded. */
  styles: readonly Style[];
  /** Returns `slug` itself for a style that is not in `styles`. */
  getStyleName: (slug: string) => string;
  formatStyleNames: (slugs: readonly string[]) => string;
  /** Returns the family of the first style, which selects the palette of a cover. */
  getFamily: (slugs: readonly string[]) => StyleFamily | undefined;
  /** Undefined for a teacher, whose name selects the palette, so that a team is not one color. */
  getAvatarFamily: (profile: Pick<ProfileCard, 'kind' | 'styles'>) => StyleFamily | undefined;
}

function createStyleCatalog(styles: readonly Style[] = [], language: Language): StyleCatalog {
  const stylesBySlug = new Map(styles.map(style => [style.slug, style]));
  const nameField = language === 'sl' ? 'nameSl' : 'nameEn';
  const getStyleName = (slug: string) => stylesBySlug.get(slug)?.[nameField] ?? slug;
  const getFamily = ([firstSlug = '']: readonly string[]) => stylesBySlug.get(firstSlug)?.family;

  return {
    styles,
    getStyleName,
    formatStyleNames: slugs => slugs.map(getStyleName).join(', '),
    getFamily,
    getAvatarFamily: profile => (profile.kind === 'school' ? getFamily(profile.styles) : undefined),
  };
}

const selectStyleCatalog = createSelector(
  [(styles?: Style[]) => styles, (_styles, language: Language) => language],
  createStyleCatalog,
);

/** Returns the dance styles in the current language. Every caller shares one catalog object. */
export function useStyleCatalog(): StyleCatalog {
  const {styles} = useListStylesQuery(undefined, {
    selectFromResult: ({data}) => ({styles: data}),
  });
  return selectStyleCatalog(styles, useLanguage());
}
