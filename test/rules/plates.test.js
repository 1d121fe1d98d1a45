import { plateSchema } from '../../src/rules/plates';
import { submit } from '../support/forms';
import { PLATE } from '../support/trips';

const EXISTING = [PLATE, { id: 'other', plate: 'TÖL-A 1' }];
const save = (plate, id) =>
  submit(plateSchema(id, EXISTING), { plate, category: 'AUTO', isDefault: false });

test.each([
  [' 34 abc 123 ', '34 ABC 123'],
  ['b-mw 1234', 'B-MW 1234'],
  ['tol-a 1', 'TOL-A 1'],
  ['ка 1234 вх', 'КА 1234 ВХ'],
  ['沪b·54321', '沪B·54321'],
  ['ب ج د ١٢٣', 'ب ج د ١٢٣'],
])('%s is stored as %s', (typed, plate) => {
  expect(save(typed).values.plate).toBe(plate);
});

test.each(['ab12cd', 'AB 12 CD', 'AB-12.CD', 'AB·12–CD'])('%s is a plate that exists', (typed) => {
  expect(save(typed).errors.plate).toMatch(/AB12CD already exists/);
});

test('a plate can be respelled', () => {
  expect(save('ab-12-cd', PLATE.id).values.plate).toBe('AB-12-CD');
});

test.each(['', ' - '])('%j is no plate', (typed) => {
  expect(Object.keys(save(typed).errors)).toEqual(['plate']);
});
