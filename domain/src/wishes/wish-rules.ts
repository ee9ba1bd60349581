import { z } from 'zod';
import { noteSchema, patchOf, requiredText } from '../field-schemas.ts';
import { LIMITS, TEXT_LIMITS } from '../limits.ts';
import type { Fields, Stored, WishStatus } from '../records.ts';
import { Refusal } from '../refusal.ts';
import type { Draft } from '../write/draft.ts';
import type { EntityRules } from '../write/entity-rules.ts';

export const WISH_STEPS = ['claim', 'fulfil', 'confirm', 'reopen'] as const;
export type WishStep = (typeof WISH_STEPS)[number];

const REOPENED = { status: 'open', claimedBy: null, fulfilledAt: null } as const;

const OUT_OF_TURN: Record<WishStatus, string> = {
  open: 'Nobody has claimed this wish',
  claimed: 'This wish is already claimed',
  fulfilled: 'This wish is already fulfilled',
  confirmed: 'This wish is confirmed, and that is final',
};

export const wishFields = z.strictObject({
  title: requiredText('Title', TEXT_LIMITS.wishTitle),
  note: noteSchema,
  points: z
    .number()
    .refine(
      (points) => Number.isInteger(points) && points >= 1 && points <= LIMITS.wishPoints,
      `Points must be a whole number from 1 to ${LIMITS.wishPoints}`,
    ),
});

export const wishRules: EntityRules<'wish'> = {
  label: 'wish',
  collection: 'wishes',
  createFields: wishFields.partial({ note: true }),
  patchFields: patchOf(wishFields),
  defaults: ({ userId, stamp }) => ({ ...REOPENED, wisherId: userId, note: '', confirmedAt: null, createdAt: stamp }),

  permit(draft, { fields }) {
    const refusal = wishEditRefusal(fields, draft.context.userId);
    if (refusal) throw refusal;
  },

  review(_draft, { fields }, { points = fields.points }) {
    if (fields.status !== 'open' && points !== fields.points) {
      throw new Refusal(409, 'Points cannot change once a wish is claimed');
    }
    return [];
  },

  settle: reopenIfClaimerLeft,
};

export function wishEditRefusal(wish: Fields<'wish'>, userId: string): Refusal | undefined {
  if (wish.wisherId !== userId) return new Refusal(403, 'Only the wisher can change a wish');
  return wish.status === 'confirmed' ? new Refusal(409, OUT_OF_TURN.confirmed) : undefined;
}

export function wishStepRefusal(wish: Fields<'wish'>, step: WishStep, userId: string): Refusal | undefined {
  const unless = (...statuses: WishStatus[]): Refusal | undefined =>
    statuses.includes(wish.status) ? undefined : new Refusal(409, OUT_OF_TURN[wish.status]);
  const isWisher = wish.wisherId === userId;

  if (step === 'claim') return isWisher ? new Refusal(403, 'You cannot claim your own wish') : unless('open');
  if (step === 'fulfil') {
    const isSomeoneElses = wish.claimedBy !== null && wish.claimedBy !== userId;
    return isSomeoneElses ? new Refusal(403, 'Only the person who claimed a wish can fulfil it') : unless('claimed');
  }
  if (!isWisher) return new Refusal(403, `Only the wisher can ${step} a wish`);
  if (step === 'reopen') return unless('claimed', 'fulfilled');
  return wish.status === 'claimed' ? new Refusal(409, 'This wish is not fulfilled yet') : unless('fulfilled');
}

export function takeWishStep(draft: Draft, wish: Stored<'wish'>, step: WishStep): void {
  const { userId, stamp, spareId } = draft.context;
  const refusal = wishStepRefusal(wish.fields, step, userId);
  if (refusal) throw refusal;

  const outcomes: Record<WishStep, Partial<Fields<'wish'>>> = {
    claim: { status: 'claimed', claimedBy: userId },
    fulfil: { status: 'fulfilled', fulfilledAt: stamp },
    confirm: { status: 'confirmed', confirmedAt: stamp },
    reopen: REOPENED,
  };
  const { claimedBy, points } = draft.derive(wish, outcomes[step]).fields;
  if (step === 'confirm' && claimedBy) {
    draft.insert('pointsEntry', spareId, { userId: claimedBy, wishId: wish.id, points, createdAt: stamp });
  }
}

export function reopenIfClaimerLeft(draft: Draft, wish: Stored<'wish'>): void {
  const { claimedBy, status } = wish.fields;
  if (claimedBy && status !== 'confirmed' && draft.find('member', claimedBy)?.fields.active === false) {
    draft.derive(wish, REOPENED);
  }
}

export function balanceOf(userId: string, ledger: readonly Fields<'pointsEntry'>[]): number {
  return ledger.reduce((sum, entry) => sum + (entry.userId === userId ? entry.points : 0), 0);
}
