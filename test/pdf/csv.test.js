import { parse } from 'papaparse';
import { shareReportCsv } from '../../src/store/documentActions';
import { aFile, aPhone, aReceipt, aReport, aTrip, cars, workedWeek } from './fixtures';

async function exported(report, { decimal = '.', includeReceipts, settings } = {}) {
  const { dispatch, handles } = await aPhone({
    settings,
    overrides: { region: () => ({ decimal }) },
  });
  await dispatch(shareReportCsv({ report, includeReceipts }));
  const bytes = Buffer.from(handles.shared[0].bytes);
  const text = bytes.toString();
  const delimiter = decimal === ',' ? ';' : ',';
  const { data: rows, errors } = parse(text, { delimiter, header: true, skipEmptyLines: true });
  expect(errors).toEqual([]);
  return { bytes, text, rows, column: (head) => rows.map((row) => row[head]) };
}

const sumOf = (cells) => cells.reduce((sum, cell) => sum + Number(cell), 0);

test("the worked week's columns add up to its totals", async () => {
  const { bytes, rows, column } = await exported(aReport(workedWeek()));
  expect([...bytes.subarray(0, 4)]).toEqual([0xef, 0xbb, 0xbf, 'R'.charCodeAt(0)]);
  expect(['Vehicles', 'Actual km', 'Deviation km'].map(column).map(sumOf)).toEqual([35, 2053, 2]);
  expect(column('Deviation %')).toEqual(['5.0', '', '1.9', '-2.2']);
  expect(rows[2]).toMatchObject({
    'End date': '2027-03-31',
    'End time': '23:30',
    'End time zone': 'UTC+02:00',
    'Loading point': 'Şişli',
    'Start km': '412540',
    Category: 'Automotive',
  });
});

test('a decimal comma brings semicolons, and negative figures stay numbers', async () => {
  const categoryData = { setTempC: -18.5, reeferUnitId: null };
  const trip = aTrip({ category: 'FOOD', categoryData, plannedKm: 350, client: 'A; "B"' });
  const { rows, text } = await exported(aReport([trip]), {
    decimal: ',',
    settings: { unit: 'mi' },
  });
  expect(text).toContain(';350;330;-20;-5,7;');
  expect(rows[0]).toMatchObject({
    Client: 'A; "B"',
    'Actual mi': '330',
    'Set temperature (°C)': '-18,5',
  });
});

async function waybillCells(numbers) {
  const { column } = await exported(aReport(numbers.map((waybillNo) => aTrip({ waybillNo }))));
  return column('Waybill number');
}

test.each([
  ['a formula', ['=1+1', '+48 600', '-A1', '@SUM(A1)', '=A1\n+B1', ' =A1', '\t1']],
  ['a number', ['000123', '123456789012', '12E345', '1,50', '1 000', '(12)', '5%', '$5']],
  [
    'a date or time',
    ['3/4', '1-2', '4.1', '2027-03', '12:30', '5 PM', 'MAR 27', '1-Okt', '1DEC27'],
  ],
  ['a truth value', ['true']],
])('text that reads as %s stays text', async (_kind, texts) => {
  expect(await waybillCells(texts)).toEqual(texts.map((text) => `'${text}`));
});

test('text that a spreadsheet leaves alone is written as typed', async () => {
  const texts = [
    '4821337',
    'CMR 0048213',
    'Marl',
    'Marl 2',
    '34 ABC 123',
    'A-1',
    '<b>A & B</b>',
    'Київ',
  ];
  expect(await waybillCells(texts)).toEqual(texts);
});

test('a chassis number of digits and a reference like 12E345 stay text', async () => {
  const categoryData = { chassisNumbers: ['12345678901234567'], makeModel: null };
  const trip = aTrip({ id: '089c3214-0000-4000-8000-000000000000', ...cars(1), categoryData });
  const { rows } = await exported(aReport([trip]));
  expect(rows[0]).toMatchObject({ Reference: "'12E345", 'Chassis number': "'12345678901234567" });
});

describe('what a client sees', () => {
  const receipts = [aReceipt('0.10', 'EUR'), aReceipt('0.20', 'EUR'), aFile('receipt')];
  const trips = [
    aTrip({ client: 'Acme', notes: 'Pays late', attachments: receipts }),
    aTrip({ client: 'ACME', attachments: [aReceipt('80.00', 'PLN')] }),
    aTrip({ client: 'Rival', attachments: [aReceipt('9.00', 'CZK')] }),
  ];
  const report = aReport(trips, { client: { value: 'ACME', label: 'Acme' } });

  test("is nothing of another's trips, and no notes or receipts", async () => {
    const { rows, text } = await exported(report);
    expect(rows).toHaveLength(2);
    expect(text).not.toMatch(/Rival|Pays late|notes|receipt|expense/i);
  });

  test('includes a column for each currency on request', async () => {
    const { column, text } = await exported(report, { includeReceipts: true, decimal: ',' });
    expect(column('Expenses EUR')).toEqual(['0,30', '']);
    expect(column('Expenses PLN')).toEqual(['', '80,00']);
    expect(column('Receipts without an amount')).toEqual(['1', '0']);
    expect(text).not.toContain('Expenses CZK');
  });
});

test('an empty period gives the heads alone', async () => {
  const { text } = await exported(aReport([]));
  expect(text).toMatch(/^\ufeffReference,Start date,.*\r\n$/);
});
