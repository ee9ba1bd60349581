import { z } from 'zod';
import {
  amountSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  noteSchema,
  patchOf,
  requiredText,
} from '../field-schemas.ts';
import { TEXT_LIMITS } from '../limits.ts';
import { Refusal } from '../refusal.ts';
import type { EntityRules } from '../write/entity-rules.ts';

export const UNNAMED_PLACE = 'Unnamed place';

export const checkInFields = z.strictObject({
  venueId: requiredText('Venue id', TEXT_LIMITS.venueName).nullable(),
  venueName: requiredText('Place name', TEXT_LIMITS.venueName),
  lat: latitudeSchema.nullable(),
  lon: longitudeSchema.nullable(),
  amount: amountSchema('Amount'),
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .refine((code) => /^[A-Z]{3}$/.test(code), 'Currency must be a three-letter code, such as EUR'),
  note: noteSchema,
});

export const checkInRules: EntityRules<'checkIn'> = {
  label: 'check-in',
  collection: 'check-ins',
  createFields: checkInFields.partial().required({ amount: true, currency: true }),
  patchFields: patchOf(checkInFields),
  copiedFields: { userId: idSchema },
  defaults: { venueId: null, venueName: UNNAMED_PLACE, lat: null, lon: null, note: '' },
  origin: ({ userId, stamp }) => ({ userId, createdAt: stamp }),
  nameOf: (checkIn) => checkIn.venueName,
  authorOf: (checkIn) => checkIn.userId,
  typedFields: {
    venueName: { label: 'Place', kind: 'line' },
    amount: { label: 'Amount', kind: 'money' },
    note: { label: 'Note', kind: 'note' },
  },
  linkedFields: [['lat', 'lon']],

  permit(draft, checkIn) {
    if (checkIn.fields.userId !== draft.context.userId) throw new Refusal(403, 'Only its author can change a check-in');
  },

  settle(_draft, { fields }) {
    if ((fields.lat === null) !== (fields.lon === null)) throw new Refusal(400, 'Give both lat and lon, or neither');
  },
};
