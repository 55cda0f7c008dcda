import {stylesSchema} from './stylesSchema';

const buildSlugs = length => Array.from({length}, (_, index) => `style-${index}`);

it('requires a style', () => {
  expect(() => stylesSchema.validateSync([])).toThrow('Choose at least one style.');
});

it('accepts 20 styles', () => {
  expect(stylesSchema.isValidSync(buildSlugs(20))).toBe(true);
});

it('rejects 21 styles', () => {
  expect(stylesSchema.isValidSync(buildSlugs(21))).toBe(false);
});
