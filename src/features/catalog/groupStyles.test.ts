import {styleCatalog} from '../../../test/builders';
import {groupStyles} from './groupStyles';

const styles = [
  ...styleCatalog,
  {slug: 'charleston', nameEn: 'Charleston', nameSl: 'Čarlston', family: 'swing'},
];

it('groups styles by family in catalog order', () => {
  expect(groupStyles(styles).slice(0, 2)).toEqual([
    {family: 'swing', slugs: ['lindy-hop', 'balboa', 'charleston']},
    {family: 'salsa', slugs: ['salsa', 'salsa-cuban']},
  ]);
});

it.each([
  ['carl', ['charleston']],
  ['ČARL', ['charleston']],
  [' tango ', ['argentine-tango']],
  ['salsa kub', ['salsa-cuban']],
  ['lindyhop', ['lindy-hop']],
  ['ango', []],
])('matches "%s" to %j', (searchText, expectedSlugs) => {
  expect(groupStyles(styles, searchText).flatMap(group => group.slugs)).toEqual(expectedSlugs);
});
