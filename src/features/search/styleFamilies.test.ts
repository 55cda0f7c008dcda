import {styleCatalog} from '../../../test/builders';
import {collapseFamilies, expandFamilies} from './styleFamilies';

const catalog = [
  ...styleCatalog,
  {slug: 'rueda', nameEn: 'Rueda', nameSl: 'Rueda', family: 'salsa'},
];
const salsaSlugs = ['salsa', 'salsa-cuban', 'rueda'];

it('expands the style that names a family', () => {
  expect(expandFamilies(['salsa'], catalog)).toEqual(salsaSlugs);
});

it('does not expand another style of the family', () => {
  expect(expandFamilies(['rueda'], catalog)).toEqual(['rueda']);
});

it('replaces a style with its family when that is selected', () => {
  expect(collapseFamilies(['rueda'], ['rueda', 'salsa'], catalog)).toEqual(['salsa']);
});

it('keeps a family when a style of another one is selected', () => {
  expect(collapseFamilies(salsaSlugs, [...salsaSlugs, 'ballet'], catalog)).toEqual([
    'salsa',
    'ballet',
  ]);
});

it('deselects a family with the style that names it', () => {
  expect(collapseFamilies(salsaSlugs, ['salsa-cuban', 'rueda'], catalog)).toEqual([]);
});

it('keeps the remaining styles when one of a family is deselected', () => {
  expect(collapseFamilies(salsaSlugs, ['salsa', 'rueda'], catalog)).toEqual(['rueda']);
});
