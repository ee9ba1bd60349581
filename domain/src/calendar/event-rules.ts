import { z } from 'zod';
import { dateSchema, idSchema, patchOf, reminderSchema, requiredText, timeSchema } from '../field-schemas.ts';
import { TEXT_LIMITS } from '../limits.ts';
import { Refusal } from '../refusal.ts';
import type { EntityRules } from '../write/entity-rules.ts';
import { monthGroupOf } from './event-groups.ts';

export const eventFields = z.strictObject({
  title: requiredText('Title', TEXT_LIMITS.eventTitle),
  date: dateSchema,
  startTime: timeSchema.nullable(),
  endTime: timeSchema.nullable(),
  repeatYearly: z.boolean(),
  reminder: reminderSchema,
});

export const eventRules: EntityRules<'event'> = {
  label: 'event',
  collection: 'events',
  createFields: eventFields.partial().required({ title: true, date: true }),
  patchFields: patchOf(eventFields),
  copiedFields: { createdBy: idSchema },
  defaults: { startTime: null, endTime: null, repeatYearly: false, reminder: 'none' },
  origin: ({ userId, stamp }) => ({ createdBy: userId, createdAt: stamp }),
  nameOf: (event) => event.title,
  authorOf: (event) => event.createdBy,
  typedFields: { title: { label: 'Title', kind: 'line' } },
  linkedFields: [['startTime', 'endTime']],

  settle(draft, event, _before, written) {
    if (event.fields.startTime !== null) return;
    if (written.endTime) throw new Refusal(400, 'An all-day event has no end time');
    draft.derive(event, { endTime: null });
  },

  groupsOf: (event) => [monthGroupOf(event)],
};
