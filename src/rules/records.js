import * as z from 'zod/mini';
import { GROUPS, SOURCES } from './attachments';
import { CATEGORIES } from './categories';
import { CHASSIS_PATTERN } from './chassis';
import { storedMoment } from './fields';
import { storedShapeOf } from './forms';
import {
  LOAD_DAMAGE,
  markNoteField,
  SIGNER_FIELDS,
  UNSIGNED_REASONS,
  VEHICLE_DAMAGE,
  WHOLE_LOAD,
} from './handover';
import { isAmount } from './money';
import { PLATE_FIELDS } from './plates';
import { SETTING_FIELDS } from './settings';
import { endErrors, tripFields } from './tripForm';
import { isCompleted, STATUSES } from './trips';
import { PARTS } from './vehicleOutline';

// The stored records, as schemas. Whatever comes from outside the app is checked against them.

/** Of the database, the backup and the export alike. */
export const FORMAT_VERSION = 1;

const keyOf = (table) => z.enum(Object.keys(table));
const id = z.guid();
const shortText = z.string().check(z.maxLength(1000));

const storedPath = z.string().check(z.regex(/^files\/[\w-]{1,64}\.[a-z0-9]{1,8}$/));

export const plateRecord = z.object({
  id,
  ...storedShapeOf(PLATE_FIELDS),
  createdAt: storedMoment,
});

/** The settings that belong to the logbook and not to one phone. */
export const settingsRecord = z.object({
  ...storedShapeOf(Object.values(SETTING_FIELDS)),
  logoPath: z.nullable(storedPath),
});

const signedPhoto = { id, kind: keyOf(GROUPS), createdAt: storedMoment };

const attachment = z
  .object({
    ...signedPhoto,
    tripId: id,
    localPath: storedPath,
    mime: shortText,
    name: z.nullable(shortText),
    source: keyOf(SOURCES),
    amount: z.nullable(z.string()),
    currency: z.nullable(z.string()),
  })
  .check(
    z.refine(({ kind, amount, currency }) =>
      amount === null ? currency === null : kind === 'receipt' && isAmount(amount, currency),
    ),
  );

function conditionShape({ perVehicle, reading }) {
  const mark = z.object({
    id,
    part: perVehicle ? keyOf(PARTS) : z.null(),
    kind: keyOf(perVehicle ? VEHICLE_DAMAGE : LOAD_DAMAGE),
    note: markNoteField.stored,
    photoIds: z.array(id),
  });
  const subject = z
    .string()
    .check(z.regex(perVehicle ? CHASSIS_PATTERN : new RegExp(`^${WHOLE_LOAD}$`)));
  return {
    checks: z.record(subject, z.object({ at: storedMoment, marks: z.array(mark) })),
    reading: reading?.stored ?? z.null(),
  };
}

const fields = tripFields('km');

/** A route and cargo of any category, with `shape` beside it and `endShape` in each end. */
const loadRecord = (shape, endShape) =>
  z.discriminatedUnion(
    'category',
    Object.entries(CATEGORIES).map(([name, category]) => {
      const end = z.object({ ...conditionShape(category), ...endShape });
      const own = category.fields.filter((field) => field.name !== 'vehiclesCount');
      return z.object({
        ...shape,
        ...storedShapeOf([fields.loadingPoint, fields.deliveryPoint]),
        category: z.literal(name),
        categoryData: z.object(storedShapeOf(own)),
        vehiclesCount: z.int().check(z.gte(1)),
        handover: z.object({ loading: end, delivery: end }),
      });
    }),
  );

const signature = z.object({
  id,
  tripId: id,
  ...storedShapeOf(SIGNER_FIELDS),
  imagePath: storedPath,
  signedAt: storedMoment,
  facts: loadRecord({ attachments: z.array(z.object(signedPhoto)) }),
});

export const tripRecord = loadRecord(
  {
    id,
    ...storedShapeOf(Object.values(fields)),
    plateId: id,
    plateText: shortText,
    endKm: z.nullable(fields.endKm.stored),
    endAt: z.nullable(storedMoment),
    status: keyOf(STATUSES),
    createdAt: storedMoment,
    updatedAt: z.iso.datetime({ precision: 3 }),
    attachments: z.array(attachment),
  },
  {
    signature: z.nullable(signature),
    unsigned: z.nullable(z.object({ reason: keyOf(UNSIGNED_REASONS), at: storedMoment })),
  },
).check(
  z.refine((trip) => [trip.endKm, trip.endAt].every((end) => (end !== null) === isCompleted(trip))),
  z.refine((trip) => Object.keys(endErrors(trip, 'km')).length === 0),
);
