import { expensesOf, parseCurrency, unpricedReceiptsOf } from '../../src/rules/money';

const withReceipts = (...receipts) => ({
  attachments: receipts.map(([amount, currency]) => ({ kind: 'receipt', amount, currency })),
});

test('amounts are summed exactly, for each currency on its own', () => {
  const trips = [
    withReceipts(['0.10', 'EUR'], ['1234.56', 'TRY'], ['0.005', 'KWD']),
    withReceipts(['0.20', 'EUR'], [null, null]),
  ];
  expect(expensesOf(trips)).toEqual([
    { currency: 'EUR', amount: '0.30' },
    { currency: 'KWD', amount: '0.005' },
    { currency: 'TRY', amount: '1234.56' },
  ]);
  expect(unpricedReceiptsOf(trips)).toBe(1);
});

test('a currency is an ISO code', () => {
  expect(parseCurrency(' pln')).toEqual({ value: 'PLN' });
  for (const typed of ['€', 'EURO']) expect(parseCurrency(typed).error).toMatch(/code/);
});

test('an unknown three-letter currency is named in the error', () => {
  expect(parseCurrency('eru').error).toBe("ERU isn't a known currency. Check its letters.");
});
