import type {Style} from '../../src/api/schema';

export const styleCatalog: Style[] = [
  {slug: 'lindy-hop', nameEn: 'Lindy hop', nameSl: 'Lindy hop', family: 'swing'},
  {slug: 'balboa', nameEn: 'Balboa', nameSl: 'Balboa', family: 'swing'},
  {slug: 'salsa', nameEn: 'Salsa', nameSl: 'Salsa', family: 'salsa'},
  {slug: 'salsa-cuban', nameEn: 'Cuban salsa', nameSl: 'Kubanska salsa', family: 'salsa'},
  {slug: 'bachata', nameEn: 'Bachata', nameSl: 'Bachata', family: 'bachata'},
  {
    slug: 'argentine-tango',
    nameEn: 'Argentine tango',
    nameSl: 'Argentinski tango',
    family: 'partner',
  },
  {slug: 'ballet', nameEn: 'Ballet', nameSl: 'Balet', family: 'stage'},
];
