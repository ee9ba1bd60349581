import { ENTITY_RULES, idsNamedBy, type WishStep, type Write } from '@couples/domain';
import type { QueuedWrite } from './outbox';

const NAME_FIELDS = ['title', 'name', 'venueName'];

/** The fields that people type or pick, and what goes before each when it is shown back to them. */
const TYPED_FIELDS = {
  title: '',
  name: '',
  venueName: '',
  quantity: 'Quantity: ',
  amount: 'Amount: ',
  points: 'Points: ',
  date: 'Date: ',
  startTime: 'Starts: ',
  endTime: 'Ends: ',
  couponText: 'Coupon: ',
  couponSaving: 'Saving: ',
  couponExpires: 'Expires: ',
  note: '',
};

const STEP_VERBS: Record<WishStep, string> = { claim: 'Claim', fulfil: 'Fulfil', confirm: 'Confirm', reopen: 'Reopen' };

export function nameOf(fields: object = {}): string | undefined {
  return NAME_FIELDS.map((name): unknown => Reflect.get(fields, name)).find((value) => typeof value === 'string');
}

function verbOf(write: Write): string {
  if (write.op === 'step') return STEP_VERBS[write.step];
  if (write.op === 'create') return 'Add';
  const { deleted, status, bought, order } = write.fields as Record<string, unknown>;
  if (deleted !== undefined) return deleted ? 'Delete' : 'Restore';
  if (status !== undefined || bought !== undefined) return status === 'done' || bought ? 'Tick' : 'Untick';
  return order === undefined ? 'Edit' : 'Move';
}

/** A queued write in the user's terms: what they did, and all that they had written. */
export function describeWrite({ write, subject }: QueuedWrite): { action: string; text: string } {
  const { label } = ENTITY_RULES[write.entity];
  const count = idsNamedBy(write).length;
  const target = count > 1 ? `${count} ${label}s` : subject ? `“${subject}”` : label;
  const lines = Object.entries(TYPED_FIELDS).flatMap(([name, lead]) => {
    const value: unknown = write.op === 'step' ? undefined : Reflect.get(write.fields, name);
    return value && (typeof value === 'string' || typeof value === 'number') ? [`${lead}${value}`] : [];
  });
  return { action: `${verbOf(write)} ${target}`, text: lines.join('\n') };
}
