import {
  ADR_CLASSES,
  containerIdWarning,
  hasPackingGroup,
  parseContainerId,
  parseUnNumber,
} from './cargoNumbers';
import { describePalletDiscrepancy, describeSealDiscrepancy } from './discrepancies';
import {
  chassisField,
  choiceField,
  codeField,
  decimalField,
  plainOptions,
  textField,
  toggleField,
  wholeField,
} from './fields';
import { counted } from './text';

const weight = decimalField({
  name: 'weightKg',
  label: 'Weight',
  unit: 'kg',
  max: 9999999,
  example: '24000',
});
const temperature = (name, label) =>
  decimalField({ name, label, unit: '°C', min: -200, max: 200, example: '-18' });
const setTemperature = temperature('setTempC', 'Set temperature');
const description = (required) =>
  textField({ name: 'description', label: 'Description', keyboard: 'sentences', required });

/*
 * The one description of each category. The form, the trip's screen, the handover record, the
 * PDFs, the CSV, search and import all read it.
 *
 *   icon        an Ionicons name
 *   fields      its inputs (see fields.js). `searched` ones are found by History's search, and
 *               `suggested` ones offer earlier values.
 *   headline    the cargo in a few words, for cards and report rows
 *   reading     what is measured at each end of the trip, if anything
 *   describeDiscrepancy
 *               returns the warning text for an unexpected `reading`, or null
 *   perVehicle  its vehicles are counted, and inspected one by one
 */
export const CATEGORIES = {
  AUTO: {
    label: 'Automotive',
    icon: 'car-sport-outline',
    perVehicle: true,
    fields: [
      chassisField({ name: 'chassisNumbers', label: 'Chassis number', searched: true }),
      wholeField({ name: 'vehiclesCount', label: 'Vehicles', min: 1, max: 999, example: '9' }),
      textField({ name: 'makeModel', label: 'Make and model', suggested: true }),
    ],
    headline: (cargo) => counted(cargo.vehiclesCount, 'vehicle'),
  },
  FOOD: {
    label: 'Food & cold chain',
    icon: 'snow-outline',
    fields: [
      setTemperature,
      textField({ name: 'reeferUnitId', label: 'Reefer unit', keyboard: 'code', suggested: true }),
    ],
    headline: ({ setTempC }) => (setTempC === null ? null : setTemperature.show(setTempC)),
    reading: temperature('reading', 'Measured temperature'),
  },
  CONTAINER: {
    label: 'Container',
    icon: 'boat-outline',
    fields: [
      codeField({
        name: 'containerId',
        label: 'Container ID',
        required: true,
        searched: true,
        read: parseContainerId,
        warn: containerIdWarning,
      }),
      textField({ name: 'sealNo', label: 'Seal number', keyboard: 'code' }),
      textField({ name: 'port', label: 'Port', suggested: true }),
    ],
    headline: (cargo) => cargo.containerId,
    reading: choiceField({
      name: 'reading',
      label: 'Seal',
      options: [
        { value: true, label: 'Intact' },
        { value: false, label: 'Not intact' },
      ],
    }),
    describeDiscrepancy: describeSealDiscrepancy,
  },
  PALLET: {
    label: 'Pallets',
    icon: 'layers-outline',
    fields: [
      wholeField({
        name: 'palletCount',
        label: 'Pallet count',
        required: true,
        min: 1,
        max: 9999,
        example: '33',
      }),
      weight,
    ],
    headline: (cargo) => counted(cargo.palletCount, 'pallet'),
    reading: wholeField({ name: 'reading', label: 'Pallets counted', max: 9999, example: '33' }),
    describeDiscrepancy: describePalletDiscrepancy,
  },
  MACHINERY: {
    label: 'Machinery',
    icon: 'construct-outline',
    fields: [description(true), weight, toggleField({ name: 'oversize', label: 'Oversize' })],
    headline: (cargo) => cargo.description,
  },
  HAZMAT: {
    label: 'Hazmat (ADR)',
    icon: 'flame-outline',
    fields: [
      codeField({
        name: 'unNumber',
        label: 'UN number',
        required: true,
        searched: true,
        read: parseUnNumber,
      }),
      choiceField({
        name: 'adrClass',
        label: 'ADR class',
        required: true,
        options: plainOptions(ADR_CLASSES),
      }),
      choiceField({
        name: 'packingGroup',
        label: 'Packing group',
        options: plainOptions(['I', 'II', 'III']),
        when: (cargo) => hasPackingGroup(cargo.adrClass),
      }),
    ],
    headline: (cargo) => `${cargo.unNumber}, class ${cargo.adrClass}`,
  },
  GENERAL: {
    label: 'General cargo',
    icon: 'cube-outline',
    fields: [description(false), weight],
    headline: (cargo) => cargo.description,
  },
};
