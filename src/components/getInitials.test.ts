import {getInitials} from './getInitials';

it.each([
  ['two words', 'Ana Kovač', 'AK'],
  ['one word', 'Ritem', 'R'],
  ['three words', 'Plesna šola Ritem', 'PR'],
  ['lower case and extra spaces', '  žiga   šuštar ', 'ŽŠ'],
  ['a combining caron', 'C\u030Crt Bizjak', 'ČB'],
  ['quotes and emoji', '💃 Studio "Ritem" 🕺', 'SR'],
  ['Cyrillic', 'Ана Петровић', 'АП'],
  ['no letters', '💃', ''],
])('returns the initials of a name with %s', (_description, name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
