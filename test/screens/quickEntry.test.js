import { screen } from '@testing-library/react-native';
import { chassisNumber, makeTrip, PLATE } from '../support/trips';
import { fillInputs, openTab, pressButton, selectOption } from './support/actions';
import { launchApp, restartApp } from './support/app';
import { setAppState } from './support/device';
import { getButton, getInput } from './support/queries';

const OTHER_PLATE = {
  ...PLATE,
  id: '00000000-0000-4000-8000-0000000000b2',
  plate: 'XY99',
  isDefault: false,
};
const TRIPS = [
  makeTrip({ deliveryPoint: 'Brno', client: 'Globex', plannedKm: 300, endKm: 1300 }),
  makeTrip({ startAt: '2027-03-30T08:00:00+03:00', deliveryPoint: 'Koper', endKm: 120830 }),
  makeTrip({ plateId: OTHER_PLATE.id, plateText: 'XY99', deliveryPoint: 'Riga', endKm: 50100 }),
];

let services;

beforeEach(async () => {
  services = await launchApp({ plates: [PLATE, OTHER_PLATE], trips: TRIPS });
  await openTab('New trip');
});

describe('choosing another plate', () => {
  test("replaces the first plate's last end km with an offer of its own", async () => {
    await pressButton('Use last end km: 120830');
    await selectOption('XY99');
    expect(getInput('Start km')).toHaveDisplayValue('');
    expect(getButton('Use last end km: 50100')).toBeVisible();
  });

  test('keeps a typed start km', async () => {
    await fillInputs({ 'Start km': '50240' });
    await selectOption('XY99');
    expect(getInput('Start km')).toHaveDisplayValue('50240');
  });
});

describe('a recent route without a client', () => {
  test('keeps a typed client', async () => {
    await fillInputs({ Client: 'Acme' });
    await pressButton('Bursa → Koper');
    expect(getInput('Client')).toHaveDisplayValue('Acme');
  });

  test('keeps a typed client that another route also has', async () => {
    await fillInputs({ Client: 'Globex' });
    await pressButton('Bursa → Koper');
    expect(getInput('Client')).toHaveDisplayValue('Globex');
  });

  test("clears another route's client", async () => {
    await pressButton(/^Bursa → Brno/);
    await pressButton('Bursa → Koper');
    expect(getInput('Client')).toHaveDisplayValue('');
  });

  test("clears the client of another plate's route", async () => {
    await pressButton(/^Bursa → Brno/);
    await selectOption('XY99');
    await pressButton('Bursa → Riga');
    expect(getInput('Client')).toHaveDisplayValue('');
  });

  test("clears the client of another plate's route in a resumed draft", async () => {
    await pressButton(/^Bursa → Brno/);
    await setAppState('background');
    await restartApp(services);
    await pressButton('Resume');
    await selectOption('XY99');
    await pressButton('Bursa → Riga');
    expect(getInput('Client')).toHaveDisplayValue('');
  });
});

describe('text that a pasted list left out', () => {
  const getLeftOutNote = () => screen.getByText('Left out, as not chassis numbers: AW000005');

  beforeEach(async () => {
    await selectOption('Automotive');
    await fillInputs({ 'Chassis number': `${chassisNumber(4)}\nAW000005` });
  });

  test('is still listed after the next paste', async () => {
    await fillInputs({ 'Chassis number': chassisNumber(6) });
    expect(getLeftOutNote()).toBeVisible();
  });

  test('is still listed in a resumed draft', async () => {
    await setAppState('background');
    await restartApp(services);
    await pressButton('Resume');
    expect(getLeftOutNote()).toBeVisible();
  });
});

test('a list that is pasted over longer text is split into numbers', async () => {
  await selectOption('Automotive');
  await fillInputs({ 'Chassis number': 'Order 4500012345678, call +48 601 234 567 on arrival' });
  await fillInputs({ 'Chassis number': `${chassisNumber(1)}\n${chassisNumber(2)}` });
  expect(getInput('Vehicles')).toHaveDisplayValue('2');
});
