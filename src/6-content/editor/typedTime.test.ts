import { parseTypedTime } from './typedTime';

it.each([
  ['19:30', '19:30'],
  ['7:30', '07:30'],
  [' 7.30 ', '07:30'],
  ['730', '07:30'],
  ['1930', '19:30'],
  ['7', '07:00'],
  ['١٩:٣٠', '19:30'],
  ['7:30 PM', '19:30'],
  ['٧:٣٠ م', '19:30'],
  ['7 مساءً', '19:00'],
  ['12 am', '00:00'],
  ['12:15pm', '12:15'],
  ['19:30 pm', '19:30'],
])('parses %s as %s', (text, expected) => {
  expect(parseTypedTime(text)).toBe(expected);
});

it.each(['24:00', '7:60', '7:3', 'evening', ''])('rejects "%s"', text => {
  expect(() => parseTypedTime(text)).toThrow('does not match');
});
