import { z } from 'zod';
import { idSchema, noteSchema, patchOf, requiredText } from '../field-schemas.ts';
import { LIMITS, TEXT_LIMITS } from '../limits.ts';
import { derivedId, type Edits, type Fields, type Stored, type WishStatus } from '../records.ts';
import { Refusal } from '../refusal.ts';
import type { Draft } from '../write/draft.ts';
import type { Command, EntityRules } from '../write/entity-rules.ts';
import { isLater, unseenChangeOf } from '../write/history.ts';

export const WISH_STEPS = ['claim', 'fulfil', 'confirm', 'reopen'] as const;
export type WishStep = (typeof WISH_STEPS)[number];

const REOPENED = { status: 'open', claimedBy: null, fulfilledAt: null } as const;

const STEPS_TO: Record<WishStatus, WishStep[]> = {
  open: [],
  claimed: ['claim'],
  fulfilled: ['claim', 'fulfil'],
  confirmed: ['claim', 'fulfil', 'confirm'],
};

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
  copiedFields: {
    wisherId: idSchema,
    claimedBy: idSchema.nullable(),
    status: z.enum(['open', 'claimed', 'fulfilled', 'confirmed']),
  },
  commands: Object.fromEntries(WISH_STEPS.map((step) => [step, stepCommand(step)])),
  defaults: { ...REOPENED, note: '', confirmedAt: null },
  origin: ({ userId, stamp }) => ({ wisherId: userId, createdAt: stamp }),
  nameOf: (wish) => wish.title,
  authorOf: (wish) => wish.wisherId,
  typedFields: {
    title: { label: 'Title', kind: 'line' },
    note: { label: 'Note', kind: 'note' },
    points: { label: 'Points', kind: 'number' },
  },
  linkedFields: [Object.keys(REOPENED)],

  // Each phone takes again only its own user's steps, so points come back only when both have.
  afterPutBack(draft, { id }, _before, copy) {
    for (const step of ['reopen', ...STEPS_TO[copy.status ?? 'open']] as const) {
      const wish = draft.find('wish', id);
      if (wish && wasTaken(draft, wish, step, copy)) takeStep(draft, wish, step);
    }
  },

  permit(draft, { fields }) {
    const refusal = wishEditRefusal(fields, draft.context.userId);
    if (refusal) throw refusal;
  },

  settle(draft, wish, before) {
    if (before && wish.fields.status !== 'open' && wish.fields.points !== before.fields.points) {
      throw new Refusal(409, 'Points cannot change once a wish is claimed');
    }
    // Only taking back a reopening gets here. It would bind the claimer to a wish that may have changed.
    if (before?.fields.status === 'open' && wish.fields.status !== 'open') {
      throw new Refusal(409, 'A reopened wish has to be claimed again');
    }
    reopenIfClaimerLeft(draft, wish);
  },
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

function stepCommand(step: WishStep): Command<'wish'> {
  return {
    summary: `Takes a wish’s ${step} step`,
    actsOn: 'one',
    run(draft, wish) {
      const refusal = wishStepRefusal(wish.fields, step, draft.context.userId) ?? staleStepRefusal(draft, wish, step);
      if (refusal) throw refusal;
      takeStep(draft, wish, step);
    },
  };
}

/** Whether a copy shows that this user took the step that the wish is waiting for, with nothing later in the way. */
function wasTaken({ context }: Draft, wish: Stored<'wish'>, step: WishStep, copy: Edits<'wish'>): boolean {
  const { claimedBy, points } = wish.fields;
  if (!copy.status || wishStepRefusal(wish.fields, step, context.userId) || !isLater(context, wish, 'status'))
    return false;
  if (step === 'reopen') return claimedBy !== copy.claimedBy;
  return points === copy.points && (claimedBy ?? context.userId) === copy.claimedBy;
}

/** A claim agrees to the wish as it read. The other steps answer the step that came before. */
function staleStepRefusal(draft: Draft, wish: Stored<'wish'>, step: WishStep): Refusal | undefined {
  const { points, status } = wish.fields;
  const hasChanged = (name: string): boolean => unseenChangeOf(draft.context, wish, name) !== undefined;
  const refusal = (news: string): Refusal => new Refusal(409, `Since you saw this wish, ${news}`, 'changed');
  if (step !== 'claim') return hasChanged('status') ? refusal(`it has been ${status}`) : undefined;
  if (hasChanged('points')) return refusal(`its points have changed to ${points}`);
  return hasChanged('title') || hasChanged('note') ? refusal('it has been reworded') : undefined;
}

function takeStep(draft: Draft, wish: Stored<'wish'>, step: WishStep): void {
  const { userId, stamp } = draft.context;
  const outcomes: Record<WishStep, Partial<Fields<'wish'>>> = {
    claim: { status: 'claimed', claimedBy: userId },
    fulfil: { status: 'fulfilled', fulfilledAt: stamp },
    confirm: { status: 'confirmed', confirmedAt: stamp },
    reopen: REOPENED,
  };
  const { claimedBy, points } = draft.derive(wish, outcomes[step]).fields;
  if (step === 'confirm' && claimedBy) {
    const entry = { userId: claimedBy, wishId: wish.id, points, createdAt: stamp };
    draft.insert('pointsEntry', derivedId(wish.id, 'points'), entry);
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
