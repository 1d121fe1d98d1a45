import { referenceOf } from '../../src/rules/trips';
import { shareReportPdf } from '../../src/store/documentActions';
import { aPhone, aReceipt, aReport, aTrip, imagesOf, pagesOf, workedWeek } from './fixtures';

async function printed(report, { includeReceipts, settings } = {}) {
  const { dispatch, handles } = await aPhone({ settings });
  await dispatch(shareReportPdf({ report, includeReceipts }));
  const [{ html }] = handles.printed;
  const pages = pagesOf(html);
  return { html, pages, text: pages.join(' ') };
}

test.each([
  ['monthly', '2027-03-01', 'March 2027', 3, 27, 1153, '+22 (2.0%)'],
  ['monthly', '2027-04-01', 'April 2027', 1, 8, 900, '−20 (−2.2%)'],
  ['weekly', '2027-03-31', '29 Mar – 4 Apr 2027', 4, 35, 2053, '+2 (0.1%)'],
])('the worked week, %s around %s', async (period, anchor, name, trips, cars, km, deviation) => {
  const { text } = await printed(aReport(workedWeek(), { period, anchor }));
  expect(text).toContain(
    `${name} Trips ${trips} Vehicles moved ${cars} Total km ${km} Deviation ${deviation}`,
  );
});

test('it has the logo, the company, a row for each trip and a row of totals', async () => {
  const trips = workedWeek();
  const settings = { companyName: '<b>A & B</b>', logoPath: 'files/logo.png', unit: 'mi' };
  const { html, text } = await printed(aReport(trips), { settings });
  const row = (day, trip, figures) =>
    `${day} 2027 ${referenceOf(trip)} AB12CD Şişli → Łódź Automotive · ${figures}`;
  expect(imagesOf(html)).toEqual(['files/logo.png']);
  expect(text).toMatch(/^<b>A & B<\/b> Weekly report/);
  expect(text).toContain(
    [
      'Vehicles Actual mi Planned Deviation',
      row('29 Mar', trips[0], '9 vehicles 9 42 40 +2 (5.0%)'),
      row('29 Mar', trips[1], '9 vehicles 9 41 — —'),
      row('31 Mar', trips[2], '9 vehicles 9 1070 1050 +20 (1.9%)'),
      row('4 Apr', trips[3], '8 vehicles 8 900 920 −20 (−2.2%)'),
      'Total 4 trips 35 2053 2010 +2 (0.1%) Not in the deviation: 1 trip without a plan',
    ].join(' '),
  );
});

test('an empty period says so', async () => {
  const { text, html } = await printed(aReport([]));
  expect(text).toMatch(/No trips were completed in this period\..* Page 1 of 1$/);
  expect(html).not.toContain('<table');
});

test('500 rows are each printed once, with the heads and the number on every page', async () => {
  const numbers = Array.from({ length: 500 }, (_, index) => `CMR-${index}`);
  const { pages, text } = await printed(aReport(numbers.map((waybillNo) => aTrip({ waybillNo }))));
  expect(text.match(/CMR-\d+/g)).toEqual(numbers);
  pages.forEach((page, index) => {
    expect(page).toContain('Ended Reference Plate Waybill number');
    expect(page).toMatch(new RegExp(`Page ${index + 1} of ${pages.length}$`));
    expect(page.match(/CMR-/g).length).toBeLessThanOrEqual(25);
    expect(page.includes('Total 500 trips')).toBe(index === pages.length - 1);
  });
});

test('texts of 200 wide characters are printed whole, with fewer rows to a page', async () => {
  const [loadingPoint, deliveryPoint, client, companyName] = [...'東ЩW京'].map((letter) =>
    letter.repeat(200),
  );
  const trips = Array.from({ length: 12 }, () => aTrip({ loadingPoint, deliveryPoint, client }));
  const { pages, text } = await printed(aReport(trips), { settings: { companyName } });
  const whole = `Loading point: ${loadingPoint} Delivery point: ${deliveryPoint} Client: ${client}`;
  expect(text.split(whole)).toHaveLength(13);
  expect(pages.length).toBeGreaterThanOrEqual(4);
  pages.forEach((page) => expect(page).toContain(companyName));
});

describe('what a client sees', () => {
  const trips = [
    aTrip({ client: 'Acme', notes: 'Pays late', attachments: [aReceipt('12.50', 'EUR')] }),
    aTrip({ client: 'ACME', attachments: [aReceipt('0.75', 'EUR')] }),
    aTrip({ client: 'Rival', deliveryPoint: 'Київ', attachments: [aReceipt('9.00', 'PLN')] }),
  ];
  const report = aReport(trips, { client: { value: 'ACME', label: 'Acme' } });

  test("is nothing of another's trips, and no notes or receipts", async () => {
    const { html, text } = await printed(report);
    expect(text).toMatch(/^Weekly report for Acme .* Trips 2 /);
    expect(html).not.toMatch(/Rival|Київ|Pays late|receipt|expense|\bEUR\b/i);
  });

  test('includes the expenses of its own trips on request', async () => {
    const { text } = await printed(report, { includeReceipts: true });
    expect(text.match(/(?<=Expenses: )\S+ \w+/g)).toEqual(['12.50 EUR', '0.75 EUR', '13.25 EUR']);
    expect(text).not.toContain('9.00');
  });
});
