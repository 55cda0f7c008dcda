import type {Style} from '../../api/schema';
import {groupStyles} from '../catalog/groupStyles';

/** Adds every style of each family that one of `slugs` names, such as `salsa` or `swing`. */
export function expandFamilies(slugs: readonly string[], catalog: readonly Style[]): string[] {
  const members = catalog.filter(style => slugs.includes(style.family));
  return [...new Set([...slugs, ...members.map(style => style.slug)])];
}

/**
 * Returns the style filter after a picker that showed `shownSlugs` reports `pickedSlugs`.
 * Deselecting the style that names a family deselects the family. Deselecting another of its styles
 * leaves the remaining ones.
 */
export function collapseFamilies(
  shownSlugs: readonly string[],
  pickedSlugs: readonly string[],
  catalog: readonly Style[],
): string[] {
  return groupStyles(catalog).flatMap(({family, slugs}) => {
    const pickedMembers = slugs.filter(slug => pickedSlugs.includes(slug));
    const wasFamilySelected = shownSlugs.includes(family);

    if (!pickedSlugs.includes(family)) {
      return wasFamilySelected ? [] : pickedMembers;
    }
    const hasDeselectedMember = wasFamilySelected && pickedMembers.length < slugs.length;
    return hasDeselectedMember ? pickedMembers.filter(slug => slug !== family) : [family];
  });
}
