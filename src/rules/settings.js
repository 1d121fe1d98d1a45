import { UNITS } from './distances';
import { choiceField, optionsOf, textField, wholeField } from './fields';
import { LIMITS } from './limits';

export const DEFAULT_SETTINGS = {
  companyName: null,
  logoPath: null,
  weeklyTargetKm: 0,
  unit: 'km',
  rangeMode: 'thisMonth',
  rangeFrom: null,
  rangeTo: null,
  lastBackupAt: null,
};

export const SETTING_FIELDS = {
  companyName: textField({ name: 'companyName', label: 'Company name' }),
  weeklyTargetKm: wholeField({
    name: 'weeklyTargetKm',
    label: 'Weekly target',
    empty: 0,
    max: LIMITS.odometer,
    example: '2500',
  }),
  unit: choiceField({
    name: 'unit',
    label: 'Distance unit',
    required: true,
    options: optionsOf(UNITS),
  }),
};
