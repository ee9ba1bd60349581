import { z } from 'zod';
import {
  amountSchema,
  dateSchema,
  idSchema,
  noteSchema,
  optionalText,
  patchOf,
  requiredText,
} from '../field-schemas.ts';
import { TEXT_LIMITS } from '../limits.ts';
import { followList, requireList } from '../lists/placement.ts';
import type { EntityRules } from '../write/entity-rules.ts';

export const shoppingItemFields = z.strictObject({
  listId: idSchema,
  name: requiredText('Name', TEXT_LIMITS.itemName),
  quantity: optionalText('Quantity', TEXT_LIMITS.quantity),
  note: noteSchema,
  bought: z.boolean(),
  couponText: optionalText('Coupon', TEXT_LIMITS.couponText).nullable(),
  couponSaving: amountSchema('Saving').nullable(),
  couponExpires: dateSchema.nullable(),
});

export const shoppingItemRules: EntityRules<'shoppingItem'> = {
  label: 'item',
  collection: 'shopping-items',
  createFields: shoppingItemFields.partial().required({ listId: true, name: true }),
  patchFields: patchOf(shoppingItemFields),
  defaults: ({ userId, stamp }) => ({
    quantity: '',
    note: '',
    bought: false,
    boughtBy: null,
    boughtAt: null,
    couponText: null,
    couponSaving: null,
    couponExpires: null,
    createdBy: userId,
    createdAt: stamp,
  }),

  settle(draft, item, before, written) {
    const { userId, stamp } = draft.context;
    const { bought, listId } = item.fields;
    const ticked = written.bought !== undefined && bought !== before?.fields.bought;
    const buyer = { boughtBy: bought ? userId : null, boughtAt: bought ? stamp : null };
    const marked = ticked ? draft.derive(item, buyer) : item;
    if (listId !== before?.fields.listId) followList(draft, marked, requireList(draft, listId, 'shopping'));
  },
};
