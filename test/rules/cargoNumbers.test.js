import {
  ADR_CLASSES,
  containerIdWarning,
  hasPackingGroup,
  parseContainerId,
  parseUnNumber,
} from '../../src/rules/cargoNumbers';
import { chassisWarning, parseChassis } from '../../src/rules/chassis';

describe('a chassis number', () => {
  test.each(['wvwzzz1kzaw000001', 'WVW ZZZ 1KZ AW 000001', 'wvw-zzz1kz-aw000001'])(
    'may be typed as %s',
    (typed) => expect(parseChassis(typed)).toEqual({ value: 'WVWZZZ1KZAW000001' }),
  );

  test.each([
    ['WVWZZZ1KZAW00001', 'has 16 characters'],
    ['WVWZZZ1KZAW0000001', 'has 18 characters'],
    ['WVWZZZ1KZAWO00001', 'contains O.'],
    ['WVWZZZIKZAWQ00001', 'contains I and Q.'],
  ])('%s is refused because it %s', (typed, cause) => {
    expect(parseChassis(typed).error).toContain(cause);
  });

  test('warns of a wrong check digit only when it starts with 1 to 5', () => {
    expect(chassisWarning('1M8GDM9AXKP042788')).toBeNull();
    expect(chassisWarning('1M8GDM9A1KP042788')).toMatch(/check digit/);
    expect(chassisWarning('5M8GDM9AXKP042788')).toMatch(/check digit/);
    expect(chassisWarning('6M8GDM9AXKP042788')).toBeNull();
    expect(chassisWarning('WVWZZZ1KZAW000001')).toBeNull();
  });
});

describe('a container ID', () => {
  test('is stored without case or gaps', () => {
    expect(parseContainerId('hlxu 200841-9')).toEqual({ value: 'HLXU2008419' });
  });

  test.each(['HLX2008419', 'HLXU200841', 'HLXU20084190', '2008419HLXU'])(
    '%s is refused',
    (typed) => {
      expect(parseContainerId(typed).error).toMatch(/4 letters and 7 digits/);
    },
  );

  test('warns of a wrong check digit', () => {
    expect(containerIdWarning('HLXU2008419')).toBeNull();
    expect(containerIdWarning('HLXU2008418')).toMatch(/check digit/);
  });
});

describe('a UN number', () => {
  test.each([
    ['un 1203', 'UN1203'],
    ['UN-1203', 'UN1203'],
    ['1203', 'UN1203'],
    ['0004', 'UN0004'],
  ])('%s is stored as %s', (typed, value) => expect(parseUnNumber(typed)).toEqual({ value }));

  test.each(['1203x', 'UN123'])('%s is refused', (typed) => {
    expect(parseUnNumber(typed).error).toMatch(/UN and 4 digits/);
  });
});

test('ADR classes 1, 2, 5.2, 6.2 and 7 have no packing group, and the others do', () => {
  const classes = (has) => ADR_CLASSES.filter((it) => hasPackingGroup(it) === has).join(' ');
  expect(classes(false)).toBe('1 1.1 1.2 1.3 1.4 1.5 1.6 2 2.1 2.2 2.3 5.2 6.2 7');
  expect(classes(true)).toBe('3 4.1 4.2 4.3 5.1 6.1 8 9');
});
