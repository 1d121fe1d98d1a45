import * as fc from 'fast-check';
import { RECEIPT_FIELDS } from '../../src/rules/attachments';
import { CATEGORIES } from '../../src/rules/categories';
import { tripFields } from '../../src/rules/tripForm';
import { forAll, textFrom } from '../support/properties';

const cargoField = (category, name) => CATEGORIES[category].fields.find((it) => it.name === name);

const FIELDS = {
  km: tripFields('km').startKm,
  amount: RECEIPT_FIELDS[0],
  weight: cargoField('GENERAL', 'weightKg'),
  temperature: cargoField('FOOD', 'setTempC'),
};
const parse = (field, typed, currency = 'EUR') => FIELDS[field].parse(typed, { currency });

test.each([
  ['km', '120500', 120500],
  ['km', '120 500', 120500],
  ['km', '120.500', 120500],
  ['km', '120,500', 120500],
  ['km', '0120500', 120500],
  ['km', ' 120\u202f500 km ', 120500],
  ['km', '١٢٠٥٠٠', 120500],
  ['km', '0', 0],
  ['km', '9.999.999', 9999999],
  ['amount', '12,5', '12.50'],
  ['amount', '12.50', '12.50'],
  ['amount', '1 234,56', '1234.56'],
  ['amount', '1.234,56', '1234.56'],
  ['amount', '1,234.56', '1234.56'],
  ['amount', '1’234.56', '1234.56'],
  ['weight', '24000', 24000],
  ['weight', '24 000', 24000],
  ['weight', '1250,5', 1250.5],
  ['weight', '', null],
  ['temperature', '-18', -18],
  ['temperature', '−18', -18],
  ['temperature', '-18 °C', -18],
  ['temperature', '+4', 4],
  ['temperature', '2,5', 2.5],
  ['temperature', '0', 0],
  ['temperature', '-0', 0],
])('%s %j is read as %j', (field, typed, value) => {
  expect(parse(field, typed)).toEqual({ value });
});

test.each([
  ['km', '120500,5', /without decimals/],
  ['km', '12.05', /without decimals/],
  ['km', '1e5', /in digits/],
  ['km', '-1', /negative/],
  ['km', '10000000', /more than 9\s999\s999/],
  ['km', ' ', /required/],
  ['amount', '1.234', /thousands or decimals/],
  ['amount', '1,234', /thousands or decimals/],
  ['amount', '0.125', /more than 2 decimals/],
  ['amount', '-5', /negative/],
  ['weight', '24.000', /thousands or decimals/],
  ['weight', '24,000', /thousands or decimals/],
  ['weight', '24.000 kg', /thousands or decimals/],
  ['weight', '024.000', /thousands or decimals/],
  ['weight', '24 t', /must be a number/],
  ['temperature', 'cold', /must be a number/],
  ['temperature', '2-8', /must be a number/],
])('%s %j is refused with its cause', (field, typed, cause) => {
  expect(parse(field, typed)).toEqual({ error: expect.stringMatching(cause) });
});

test('a saved odometer reading is shown exactly, and read back as it was', () => {
  forAll([fc.nat(9999999)], (km) => {
    expect(FIELDS.km.toInput(km)).toBe(`${km}`);
    expect(parse('km', `${km}`)).toEqual({ value: km });
  });
});

test('a saved amount with three decimals can be saved again unchanged', () => {
  forAll([fc.nat(2000000)], (fils) => {
    const value = (fils / 1000).toFixed(3);
    expect(parse('amount', FIELDS.amount.toInput(value), 'KWD')).toEqual({ value });
  });
});

test('a number means the same however its region writes it', () => {
  const region = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'pl-PL', 'tr-TR', 'en-IN');
  forAll([fc.nat(9999999), region], (count, locale) => {
    const amount = (count / 100).toLocaleString(locale, { minimumFractionDigits: 2 });
    expect(parse('km', count.toLocaleString(locale))).toEqual({ value: count });
    expect(parse('amount', amount)).toEqual({ value: (count / 100).toFixed(2) });
  });
});

test.each(Object.keys(FIELDS))(
  'any text in a %s is refused, or keeps its digits and sign',
  (field) => {
    const digitsOf = (text) => `${text ?? ''}`.replace(/\D/g, '').replace(/^0+|0+$/g, '');
    const anyText = fc.oneof(textFrom("00123599.,' -+e"), fc.string({ unit: 'binary' }));
    forAll(
      [anyText],
      (typed) => {
        const { value, error } = parse(field, typed);
        expect(value === undefined).toBe(Boolean(error));
        if (error) return;
        expect(digitsOf(value)).toBe(digitsOf(typed));
        expect(value < 0).toBe(typed.includes('-') && digitsOf(typed) !== '');
      },
      1500,
    );
  },
);
