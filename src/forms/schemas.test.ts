import {i18n} from '../i18n';
import {createEmailSchema, createIntegerTextSchema, createTextSchema} from './schemas';

const titleSchema = createTextSchema({min: 3, max: 5});

it('counts an emoji as one character', () => {
  expect(titleSchema.isValidSync('💃💃💃💃💃')).toBe(true);
});

it.each([
  ['   ', 'This is required.'],
  [' ab ', 'Use at least 3 characters.'],
  ['abcdef', 'Use at most 5 characters.'],
])('rejects the text %j', (text, expected) => {
  expect(() => titleSchema.validateSync(text)).toThrow(expected);
});

it('translates a message at validation time', async () => {
  await i18n.changeLanguage('sl');

  expect(() => titleSchema.validateSync('ab')).toThrow('Vnesi vsaj 3 znake.');
});

it('trims an e-mail address', () => {
  expect(createEmailSchema().validateSync(' eva@example.com ')).toBe('eva@example.com');
});

it.each(['eva', 'eva@example', 'eva@example,com', 'eva novak@example.com'])(
  'rejects the e-mail address %j',
  email => {
    expect(() => createEmailSchema().validateSync(email)).toThrow('Enter an e-mail address');
  },
);

it.each([
  ['1.5', 'Enter a whole number.'],
  ['0', 'Enter 1 or more.'],
  ['5001', 'Enter 5,000 or less.'],
])('rejects the number %j', (text, expected) => {
  expect(() => createIntegerTextSchema({min: 1, max: 5000}).validateSync(text)).toThrow(expected);
});
