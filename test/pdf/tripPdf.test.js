import { withEnd } from '../../src/rules/handover';
import { referenceOf } from '../../src/rules/trips';
import { shareTripPdf } from '../../src/store/documentActions';
import { NOT_AN_IMAGE } from '../support/memoryServices';
import {
  ACTIVE,
  aDocument,
  aFile,
  aMark,
  aPhone,
  aReceipt,
  AT,
  aTrip,
  cars,
  chassis,
  imagesOf,
  inspected,
  pagesOf,
  signed,
} from './fixtures';

async function printed(trip, { includeReceipts, ...phone } = {}) {
  const { dispatch, handles } = await aPhone({ trips: [trip], ...phone });
  await dispatch(shareTripPdf({ tripId: trip.id, includeReceipts }));
  const [{ html }] = handles.printed;
  const pages = pagesOf(html);
  return { html, pages, summary: pages[0], text: pages.join(' '), images: imagesOf(html) };
}

const countOf = (text, part) => text.split(part).length - 1;

describe('a plain trip', () => {
  test('has every field on one page, in the chosen unit', async () => {
    const trip = aTrip({ client: 'Київ Trade', waybillNo: '000123', notes: 'Ramp 4' });
    const settings = { companyName: 'Żuraw', logoPath: 'files/logo.png', unit: 'mi' };
    const { pages, images } = await printed(trip, { settings });
    expect(pages).toHaveLength(1);
    expect(images).toEqual(['files/logo.png']);
    [
      `Żuraw Trip record Reference ${referenceOf(trip)}`,
      'Loading point Şişli Start time: 29 Mar 2027, 08:00 UTC+03:00',
      'Delivery point Łódź End time: 30 Mar 2027, 16:30 UTC+02:00',
      'Start mi 120500 End mi 120830 Planned 300 mi Actual 330 mi Deviation +30 (10.0%)',
      'Plate AB12CD Status Completed Client Київ Trade Waybill number 000123',
      'Category General cargo Description Steel coils Weight 24 000 kg',
      'Notes Ramp 4',
    ].forEach((part) => expect(pages[0]).toContain(part));
  });

  test('cars that nobody inspected get no outlines', async () => {
    const { pages, html } = await printed(aTrip(cars(9)));
    expect(pages).toHaveLength(1);
    expect(pages[0]).toContain(chassis(9));
    expect(pages[0]).toContain('Condition Not inspected Signatures');
    expect(pages[0]).not.toMatch(/damage|null|undefined/i);
    expect(html).not.toContain('<svg');
  });

  test('everything that was typed prints as typed, and nothing can be fetched', async () => {
    const typed = '<i>A & "B"</i>';
    const before = aTrip({
      ...Object.fromEntries(
        ['plateText', 'loadingPoint', 'deliveryPoint', 'client', 'waybillNo', 'notes'].map(
          (name) => [name, typed],
        ),
      ),
      categoryData: { description: typed, weightKg: null },
      attachments: [aDocument('waybill', typed), aFile('departure')],
    });
    const marks = { load: [aMark('damaged', null, { note: typed })] };
    const trip = signed(inspected(before, 'delivery', marks), 'delivery', typed, typed);
    const { html, text } = await printed(
      { ...trip, deliveryPoint: `${typed} 2` },
      { settings: { companyName: typed } },
    );
    expect(html).not.toContain('<i>');
    expect(countOf(text, typed)).toBe(15);
    expect(html).toContain(
      `content="default-src 'none'; style-src 'unsafe-inline'; img-src data:"`,
    );
    expect(html).toContain('</head>');
    expect(html).not.toContain('@page');
  });
});

describe('nine cars', () => {
  const [scratchPhoto, dentPhoto] = [aFile('departure'), aFile('arrival', { source: 'file' })];
  const scratch = aMark('scratch', 'leftFrontDoor', { note: '10 cm', photos: [scratchPhoto] });
  const dent = aMark('dent', 'bonnet', { photos: [dentPhoto] });
  const atRamp = aTrip({ ...cars(9), ...ACTIVE, attachments: [scratchPhoto] });
  const loaded = signed(
    inspected(atRamp, 'loading', { [chassis(2)]: [scratch] }),
    'loading',
    'Ada',
  );
  const unloaded = inspected({ ...loaded, attachments: [dentPhoto, scratchPhoto] }, 'delivery', {
    [chassis(5)]: [dent],
  });
  const delivered = signed(unloaded, 'delivery', 'Jiří', 'Dent noted');

  test('page one has the one new damage, both signatures and the reservation', async () => {
    const { summary } = await printed(delivered);
    expect(summary).toContain('New damage on 1 vehicle No new damage on 8 vehicles');
    expect(summary).toContain(
      `New damage at delivery ${chassis(5)} 1 Dent, bonnet (photo 2) Signatures`,
    );
    expect(summary).toContain(
      'Sender, at loading Ada 29 Mar 2027, 08:00 UTC+03:00 No reservations',
    );
    expect(summary).toContain('Recipient, at delivery Jiří 30 Mar 2027, 16:30 UTC+02:00');
    expect(summary).toContain("Recipient's reservations Dent noted");
    expect(summary).not.toContain('Changed after signing');
  });

  test('only damaged cars are drawn, and marks and photos name each other', async () => {
    const { html, text, images } = await printed(delivered);
    expect(countOf(html, 'class="outline"')).toBe(4);
    expect(text).toContain(`${chassis(2)} 1 Scratch, left front door: 10 cm (photo 1)`);
    expect(text).toContain(
      `Photo 1 · Mark 1 on ${chassis(2)}: Scratch, left front door Added 29 Mar 2027, 08:00 UTC+03:00 from the camera`,
    );
    expect(text).toContain(
      `Photo 2 · New mark 1 on ${chassis(5)}: Dent, bonnet Added 30 Mar 2027, 16:30 UTC+02:00 from a file`,
    );
    const drawings = Object.values(delivered.handover).map((end) => end.signature.imagePath);
    expect(images).toEqual([...drawings, scratchPhoto.localPath, dentPhoto.localPath]);
  });

  test('a change is printed once, with the signatures that it came after', async () => {
    const { summary } = await printed({
      ...delivered,
      deliveryPoint: 'Київ',
      attachments: [scratchPhoto],
    });
    expect(summary).toContain(
      'After the signature of Delivery point Łódź Київ Sender, Recipient ' +
        'Arrival photo Added 30 Mar 2027, 16:30 UTC+02:00 Deleted Recipient Trip record',
    );
    expect(summary).toContain('Dent, bonnet (1 photo deleted)');
  });

  test('two deleted photos from one minute are two changes', async () => {
    const trip = aTrip({ attachments: [aFile('departure'), aFile('departure')] });
    const both = signed(signed(trip, 'loading', 'Ada'), 'delivery', 'Jiří');
    const { summary } = await printed({ ...both, attachments: [] });
    expect(summary.match(/Deleted [\w,]+ \w+/g)).toEqual(
      Array(2).fill('Deleted Sender, Recipient'),
    );
  });

  test('before delivery it is the loading receipt', async () => {
    const { summary, text } = await printed(loaded);
    expect(summary).toMatch(/^Loading receipt/);
    expect(summary).toContain(`Damage at loading ${chassis(2)} 1 Scratch, left front door`);
    expect(text).not.toMatch(/at delivery|Recipient|Not inspected|End km/);
  });

  test('damage on a car that was not inspected at loading is never called new', async () => {
    const { summary, text } = await printed(
      inspected(aTrip(cars(9)), 'delivery', { [chassis(5)]: [dent] }),
    );
    expect(summary).toContain('Condition at loading Not inspected');
    expect(summary).toContain(`Damage at delivery, not inspected at loading ${chassis(5)} 1 Dent`);
    expect(text).not.toMatch(/\bnew\b/i);
  });

  test('fifty long marks on one car go on over pages that each carry the reference', async () => {
    const note = 'deep and long '.repeat(14);
    const marks = Array.from({ length: 50 }, () => aMark('dent', 'roof', { note }));
    const { pages, text } = await printed(inspected(atRamp, 'loading', { [chassis(1)]: marks }));
    expect(countOf(text, `Dent, roof: ${note}`)).toBe(50);
    expect(text).toContain(`Further marks on ${chassis(1)}`);
    pages.forEach((page) => expect(page).toContain(referenceOf(atRamp)));
  });
});

test('a food trip shows both readings, the damage and why nobody signed', async () => {
  const food = aTrip({ category: 'FOOD', categoryData: { setTempC: -18, reeferUnitId: null } });
  const marks = { load: [aMark('damaged', null, { note: 'Thawed' })] };
  const trip = withEnd(inspected(inspected(food, 'loading'), 'delivery', marks), 'delivery', {
    reading: 0,
    unsigned: { reason: 'refused', at: AT.delivery },
  });
  const { summary } = await printed(trip);
  expect(summary).toContain('Condition at loading In order Measured temperature: Not recorded');
  expect(summary).toContain('New: Damaged Measured temperature: 0 °C 1 Damaged: Thawed');
  expect(summary).toContain('Not signed: Refused to sign 30 Mar 2027, 16:30 UTC+02:00');
});

describe('receipts', () => {
  const trip = aTrip({
    attachments: [
      aReceipt('0.10', 'EUR'),
      aReceipt('0.20', 'EUR'),
      aReceipt('80.00', 'PLN'),
      aDocument('receipt', 'toll.pdf'),
    ],
  });

  test('leave no trace by default', async () => {
    const { html, images } = await printed(trip);
    expect(html).not.toMatch(/receipt|expense|\bEUR\b|\bPLN\b|toll\.pdf|photo/i);
    expect(images).toEqual([]);
  });

  test('are shown and summed on request', async () => {
    const { text, images } = await printed(trip, { includeReceipts: true });
    expect(text).toContain('Expenses 0.30 EUR · 80.00 PLN · 1 receipt without an amount');
    expect(text).toContain('Photo 3 · 80.00 PLN');
    expect(text).toContain('Other documents toll.pdf');
    expect(images).toHaveLength(3);
  });
});

test('files that are missing or unreadable show as missing and stop nothing', async () => {
  const [lost, damaged, sound] = [1, 2, 3].map(() => aFile('departure'));
  const attachments = [lost, damaged, sound, aDocument('waybill', 'cmr.pdf')];
  const contents = { [damaged.localPath]: NOT_AN_IMAGE, [sound.localPath]: 'sound' };
  const { text, images } = await printed(signed(aTrip({ attachments }), 'delivery', 'Jiří'), {
    settings: { logoPath: 'files/logo.png' },
    contentOf: (path) => contents[path] ?? null,
  });
  expect(images).toEqual(['sound']);
  expect(text.match(/(?<=File missing or unreadable )Photo \d/g)).toEqual(['Photo 1', 'Photo 2']);
  expect(text).toContain('Signature image missing');
  expect(text).toMatch(/cmr\.pdf · Waybill · [^·]+ · File missing/);
});
