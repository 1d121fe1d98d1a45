import { codeField, textField } from './fields';
import { parseAmount, parseCurrency } from './money';

export const GROUPS = {
  departure: { label: 'Departure', title: 'Departure photos', icon: 'log-out-outline' },
  arrival: { label: 'Arrival', title: 'Arrival photos', icon: 'flag-outline' },
  waybill: { label: 'Waybill', title: 'Waybills', icon: 'document-text-outline' },
  receipt: { label: 'Receipts', title: 'Receipts', icon: 'receipt-outline' },
};

export const SOURCES = { camera: 'from the camera', file: 'from a file' };

export const RECEIPT_FIELDS = [
  textField({
    name: 'amount',
    label: 'Amount',
    required: true,
    keyboard: 'decimal',
    read: (raw, typed) => parseAmount(raw, parseCurrency(typed.currency).value),
    // Three decimals alone would read as thousands when the amount is edited.
    toInput: (amount) => (amount ?? '').replace(/\.\d{3}$/, (decimals) => `${decimals}0`),
  }),
  codeField({ name: 'currency', label: 'Currency', required: true, read: parseCurrency }),
];

export const filesIn = (trip, kind) => trip.attachments.filter((file) => file.kind === kind);

/** Every image is stored as a JPEG, so any other type is a document. */
export const isPhoto = (file) => file.mime === 'image/jpeg';

/** The path of every file that a trip's record names. */
export const pathsOf = ({ attachments, handover }) => [
  ...attachments.map((file) => file.localPath),
  ...Object.values(handover).flatMap(({ signature }) => (signature ? [signature.imagePath] : [])),
];
