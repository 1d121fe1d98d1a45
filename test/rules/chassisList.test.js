import * as fc from 'fast-check';
import { readChassisList } from '../../src/rules/chassis';
import { forAll, textFrom } from '../support/properties';
import { cars, chassisNumber } from '../support/trips';

const A = 'WVWZZZ1KZAW000001';
const B = 'VF1RFB00X62345678';

test.each([
  ['lines', `${A}\n${B}`, []],
  ['a spreadsheet column', `\ufeffVIN\r\n"${A}"\r\n\r\n'${B}\r\n`, ['VIN']],
  ['spreadsheet rows', `1\tGolf\t${A}\n2\tGolf\t${B}`, ['Golf']],
  ['commas', `${A.toLowerCase()}, ${B},`, []],
  ['spaces', `${A}\u00a0${B}`, []],
  ['numbering', `1. ${A}\n2)${B}`, []],
  ['numbering with dashes', `#1 - ${A}\n2-${B}`, []],
  ['bullets and emoji', `•${A}\n🚗${B}`, []],
  ["a chat's bold and italics", `*${A}*\n_${B}_`, []],
  ['labels', `VIN:${A} VIN#${B}.`, ['VIN']],
  ['model names', `Golf 2.0 TDI ${A}\n${B}-Mégane`, ['Golf 2.0 TDI', 'Mégane']],
  ['a message', `Please load ${A} and ${B}. Thanks!`, ['Please load', 'and', 'Thanks']],
  ['groups', 'Passat WVW ZZZ 1KZ AW 000001\n2. vf1-rfb00x-62345678', ['Passat']],
  ['a model name of 17 characters', `${A}\nRenault Megane 2019\t${B}`, ['Renault Megane 2019']],
  ['the same in capitals', `${A} MERCEDES-BENZ C200D ${B}`, ['MERCEDES-BENZ C200D']],
])('a list with %s gives its numbers', (_, pasted, skipped) => {
  expect(readChassisList(pasted)).toEqual({ added: [A, B], problems: [], skipped });
});

test.each(['wvw zzz 1kz aw 000001', 'WVWZ ZZ1K ZAW0 0000 1', 'Wvw-zzz1kzaw000001'])(
  'one number may be typed as %s',
  (typed) => expect(readChassisList(typed)).toEqual({ added: [A], problems: [], skipped: [] }),
);

test.each([
  ['WVWZZZ1KZAW00001', /16 characters/],
  ['WVWZZZ1KZAWO00001', /contains O/],
  ['6-WVWZZZ1KZAW00001', /16 characters/],
  ['6 WVW ZZZ 1KZ AW 00001', /16 characters/],
  ['X5 WVWZZZ1KZAW0001', /15 characters/],
  ['BMW WVWZZZ1KZAW001', /14 characters/],
  ['Tel 0049 171 2345678', /may not be a chassis number/],
  [B.toLowerCase(), /already in the list/],
])('%s in a list is pointed out, and the rest is added', (line, cause) => {
  expect(readChassisList(`${B}\n${line}`)).toMatchObject({
    added: [B],
    problems: [{ error: expect.stringMatching(cause) }],
  });
});

test.each([
  ['WBA5A7C50FD6212 X5', /15 characters/],
  ['WVWZZZ1KZAW00002 1', /16 characters/],
  ['WBA5A7C50FD621 BMW', /14 characters/],
  ['Mercedes Benz E220d', /may not be a chassis number/],
  ['RENAULT MEGANE 2019', /may not be a chassis number/],
])('%s on its own is not joined into a number', (text, cause) => {
  expect(readChassisList(text)).toMatchObject({
    added: [],
    problems: [{ error: expect.stringMatching(cause) }],
  });
});

test('any 17 valid characters are accepted without spaces', () => {
  forAll([fc.stringMatching(/^[A-HJ-NPR-Z0-9]{17}$/)], (number) => {
    expect(readChassisList(number).added).toEqual([number]);
  });
});

test('a short text on its own is told its length', () => {
  expect(readChassisList('wvw123').problems).toEqual([
    { text: 'wvw123', error: expect.stringContaining('6 characters') },
  ]);
});

test('a number that the trip already has is refused', () => {
  expect(readChassisList(`${A} ${B}`, [A])).toMatchObject({ added: [B], problems: [{ text: A }] });
});

test('a trip takes 50 numbers and refuses the next', () => {
  const { added, problems } = readChassisList(cars(51).categoryData.chassisNumbers.join('\n'));
  expect(added).toHaveLength(50);
  expect(problems).toEqual([{ text: chassisNumber(51), error: expect.stringContaining('50') }]);
});

const lettersAndDigits = (text) => text.toUpperCase().replace(/[^\p{L}\d]/gu, '');

test('every letter and digit of a list is added or pointed out, and no number is made up', () => {
  const words = [A, B, 'WVW', 'ZZZ1KZ', 'AW000002', 'Škoda', 'golf', '2019', '320d'];
  forAll(
    [textFrom([...words, ...'    \n\n\t,;-./*()'], 16)],
    (pasted) => {
      const { added, problems, skipped } = readChassisList(pasted);
      const told = [...added, ...problems.map((it) => it.text), ...skipped].map(lettersAndDigits);
      expect(lettersAndDigits(pasted)).toMatch(new RegExp(`^(${told.join('|')})*$`));
      added.forEach((number) => expect(lettersAndDigits(pasted)).toContain(number));
    },
    1500,
  );
});

test('random characters give only well-formed numbers, each of them once', () => {
  const noise = fc.string({ unit: 'binary' });
  forAll([fc.array(fc.oneof(noise, fc.string(), fc.constant(A)))], (parts) => {
    const { added } = readChassisList(parts.join(''));
    expect(added).toEqual([...new Set(added)].filter((it) => /^[A-HJ-NPR-Z\d]{17}$/.test(it)));
  });
});
