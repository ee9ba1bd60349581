import { z } from 'zod';
import { idSchema, orderSchema, patchOf, requiredText } from '../field-schemas.ts';
import { isActiveMember } from '../household/members.ts';
import { LIMITS, TEXT_LIMITS } from '../limits.ts';
import { Refusal } from '../refusal.ts';
import type { EntityRules } from '../write/entity-rules.ts';
import { audienceOf, followList } from './placement.ts';

export const listFields = z.strictObject({
  name: requiredText('List name', TEXT_LIMITS.listName),
  shared: z.boolean(),
  order: orderSchema,
});

export const listRules: EntityRules<'list'> = {
  label: 'list',
  collection: 'lists',
  createFields: listFields.partial({ shared: true, order: true }).extend({ kind: z.enum(['task', 'shopping']) }),
  patchFields: patchOf(listFields),
  copiedFields: { ownerId: idSchema },
  defaults: { shared: true },
  origin: ({ userId, stamp }) => ({ ownerId: userId, order: stamp, createdAt: stamp }),
  nameOf: (list) => list.name,
  authorOf: (list) => list.ownerId,
  typedFields: { name: { label: 'Name', kind: 'line' } },
  isSlight: (name) => name === 'order',
  placeFields: ['shared'],
  holdsRecords: () => true,
  audienceOf,
  isCurrent: () => true,
  unfitInCopy: (draft, { shared, ownerId }) => (shared && ownerId && isActiveMember(draft, ownerId) ? [] : ['ownerId']),

  review(draft, list, _winners, sent) {
    if (list.fields.ownerId === draft.context.userId) return [];
    if (sent.shared === false) throw new Refusal(403, 'Only the owner of a list can make it private');
    return ['shared'];
  },

  settle(draft, list, before) {
    if (!before && draft.live('list').length > LIMITS.listsPerHousehold) {
      throw new Refusal(409, `A household can have at most ${LIMITS.listsPerHousehold} lists`);
    }
    draft.put({ ...list, privateTo: audienceOf(list) });
    if (!before || before.fields.shared === list.fields.shared) return;
    const entity = list.fields.kind === 'task' ? 'task' : 'shoppingItem';
    for (const record of draft.live(entity, list.id)) followList(draft, record, list);
  },
};
