import { containerIdWarning } from '../../src/rules/cargoNumbers';

const CARS = [
  { makeModel: 'Kia Sportage', prefix: 'U5YPV81BGRL' },
  { makeModel: 'Hyundai Tucson', prefix: 'TMAJE81BGRJ' },
  { makeModel: 'Škoda Octavia', prefix: 'TMBJR8NX5RY' },
  { makeModel: 'Fiat 600', prefix: 'ZFANPBCJ4RJ' },
];
const MACHINES = [
  { description: 'Tracked excavator', weightKg: 21500, oversize: true },
  { description: 'CNC milling centre', weightKg: 8400, oversize: false },
  { description: 'Diesel generator, 500 kVA', weightKg: 5200, oversize: false },
];
const DANGEROUS_GOODS = [
  { unNumber: 'UN1203', adrClass: '3', packingGroup: 'II' },
  { unNumber: 'UN1263', adrClass: '3', packingGroup: 'III' },
  { unNumber: 'UN1824', adrClass: '8', packingGroup: 'II' },
  { unNumber: 'UN1978', adrClass: '2.1', packingGroup: null },
];
const GOODS = ['Flat-packed furniture', 'Office chairs', 'Mattresses', 'Shop fittings'];

function containerId(random) {
  const stem = random.pick(['IVBU', 'NVKU']) + random.digits(6);
  return [...'0123456789'].map((digit) => stem + digit).find((id) => !containerIdWarning(id));
}

/** Makes each category's `categoryData`. */
export const CARGO = {
  AUTO(random) {
    const { makeModel, prefix } = random.pick(CARS);
    const firstSerial = random.between(100000, 990000);
    const chassisNumbers = Array.from(
      { length: random.between(3, 8) },
      (_, place) => prefix + (firstSerial + place * 40 + random.between(0, 39)),
    );
    return { chassisNumbers, makeModel };
  },
  FOOD: (random) => ({
    setTempC: random.pick([-20, -18, 2, 4]),
    reeferUnitId: random.pick(['RF-204', 'RF-317']),
  }),
  CONTAINER: (random) => ({
    containerId: containerId(random),
    sealNo: `SL${random.digits(7)}`,
    port: random.pick(['Gdańsk', 'Hamburg', 'Koper']),
  }),
  PALLET(random) {
    const palletCount = random.between(12, 33);
    return { palletCount, weightKg: palletCount * random.between(35, 70) * 10 };
  },
  MACHINERY: (random) => ({ ...random.pick(MACHINES) }),
  HAZMAT: (random) => ({ ...random.pick(DANGEROUS_GOODS) }),
  GENERAL: (random) => ({
    description: random.pick(GOODS),
    weightKg: random.between(25, 140) * 100,
  }),
};

/** Makes what is measured at an end of the trip, for the categories that measure anything. */
export const READINGS = {
  FOOD: (random, { setTempC }) => setTempC + random.between(-1, 2) / 2,
  CONTAINER: () => true,
  PALLET: (random, { palletCount }) => palletCount,
};
