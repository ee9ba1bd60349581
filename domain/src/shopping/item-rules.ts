import { z } from 'zod';
import {
  amountSchema,
  dateSchema,
  idSchema,
  instantSchema,
  noteSchema,
  optionalText,
  orderSchema,
  patchOf,
  requiredText,
} from '../field-schemas.ts';
import { TEXT_LIMITS } from '../limits.ts';
import { followList, requireList } from '../lists/placement.ts';
import type { EntityRules } from '../write/entity-rules.ts';

/** A group of the items still to buy whose coupon has an expiry date. */
export const DATED_COUPONS = 'datedCoupons';

const PURCHASE = ['bought', 'boughtBy', 'boughtAt'];

export const shoppingItemFields = z.strictObject({
  listId: idSchema,
  order: orderSchema,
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
  copiedFields: { createdBy: idSchema, boughtBy: idSchema.nullable(), boughtAt: instantSchema.nullable() },
  commands: {
    'clear-bought': {
      summary: 'Deletes those of the items that are still bought',
      actsOn: 'many',
      isSlight: () => true,
      run: (_draft, item) => (item.fields.bought ? { deleted: true } : undefined),
    },
  },
  defaults: {
    order: 0,
    quantity: '',
    note: '',
    bought: false,
    boughtBy: null,
    boughtAt: null,
    couponText: null,
    couponSaving: null,
    couponExpires: null,
  },
  origin: ({ userId, stamp }) => ({ order: stamp, createdBy: userId, createdAt: stamp }),
  nameOf: (item) => item.name,
  authorOf: (item) => item.createdBy,
  typedFields: {
    name: { label: 'Name', kind: 'line' },
    quantity: { label: 'Quantity', kind: 'line' },
    note: { label: 'Note', kind: 'note' },
    couponText: { label: 'Coupon', kind: 'line' },
    couponSaving: { label: 'Saving', kind: 'money' },
  },
  linkedFields: [PURCHASE],
  isSlight: (name, value) => name === 'order' || (PURCHASE.includes(name) && value !== false),
  placeFields: ['listId'],
  holderOf: (item) => item.listId,
  isCurrent: () => true,

  afterPutBack(draft, item, before, { boughtBy, boughtAt }) {
    const isNewlyBought = item.fields.bought && !before?.fields.bought;
    if (isNewlyBought && boughtBy && boughtAt)
      draft.derive(item, { boughtBy, boughtAt: Math.min(boughtAt, draft.context.stamp) });
  },

  settle(draft, item, before, written) {
    const { userId, stamp } = draft.context;
    const { bought, listId } = item.fields;
    const buyer = { boughtBy: bought ? userId : null, boughtAt: bought ? stamp : null };
    const isNewlyBought = written.bought && !before?.fields.bought;
    const marked = isNewlyBought || !bought ? draft.derive(item, buyer) : item;
    if (listId !== before?.fields.listId) followList(draft, marked, requireList(draft, listId, 'shopping'));
  },

  groupsOf: (item) => (item.couponExpires !== null && !item.bought ? [DATED_COUPONS] : []),
};
