import { z } from 'zod';
import { rulesOf } from '../entities.ts';
import { parseOrRefuse } from '../field-schemas.ts';
import { LIMITS } from '../limits.ts';
import { valueOf, type KeptText } from '../records.ts';
import { Refusal } from '../refusal.ts';
import type { Editable } from './access.ts';
import type { WriteContext } from './draft.ts';
import type { Command, TypedField } from './entity-rules.ts';
import { isFromSamePhone, isLater, seenUpTo, unseenChangeOf } from './history.ts';
import { isEmptyValue } from './unseen-work.ts';

export const KEPT_TEXT_COMMAND = 'settle-text';

type Values = Record<string, unknown>;

/** The text that this write costs in one field: the unseen one that it replaces, or its own if it came too late. */
function loserOf(context: WriteContext, record: Editable, field: string, sent: Values, wins: boolean): KeptText[] {
  const { userId, base, stamp, position = stamp } = context;
  const author = wins ? unseenChangeOf(context, record, field) : { by: userId, phone: base?.phone, stamp };
  const value = (wins ? valueOf(record, field) : sent[field]) as KeptText['value'];
  // Of two copies of one lost history, the later was made after seeing the earlier.
  const isOlderCopy = [context, record.history.findLast(({ replaced }) => field in replaced)].every(
    (write) => write?.lostUntil !== undefined,
  );
  if (!author || isEmptyValue(value) || isOlderCopy) return [];
  return [{ field, value, by: author.by, phone: author.phone, typedAt: author.stamp, keptAt: position }];
}

/** A record's kept texts once a write that sent these values has applied those in `written`. */
export function keptTextsAfter(
  context: WriteContext,
  record: Editable,
  sent: Values,
  written: Values,
): readonly KeptText[] {
  let texts = record.fields.keptTexts;
  if (!context.base) return texts;
  // The phone still showed this text in the field, so what it sends now is the same text, typed further.
  const isTypedOver = (kept: KeptText): boolean =>
    isFromSamePhone(context, kept) &&
    kept.typedAt <= context.stamp &&
    kept.keptAt > seenUpTo(context, record.id, kept.field);

  for (const field of Object.keys(sent).filter((name) => name in rulesOf(record.entity).typedFields)) {
    const wins = field in written;
    const winner = wins ? written[field] : valueOf(record, field);
    const losers = loserOf(context, record, field, sent, wins).filter(({ value }) => value !== winner);
    const repeated = [winner, ...losers.map(({ value }) => value)];
    const staying = texts.filter(
      (kept) => kept.field !== field || !(isTypedOver(kept) || repeated.includes(kept.value)),
    );
    texts = [...staying, ...losers];
  }
  if (texts.length > LIMITS.keptTextsPerRecord) {
    throw new Refusal(409, `This ${rulesOf(record.entity).label} has too many other versions. Deal with those first`);
  }
  return texts;
}

/** A record's kept texts, with those of a phone's copy that the server has lost. */
export function keptTextsWith(context: WriteContext, record: Editable, copied: readonly KeptText[]): KeptText[] {
  const { typedFields, patchFields } = rulesOf(record.entity);
  const { keptTexts } = record.fields;
  const isLost = ({ field, value }: KeptText): boolean =>
    Object.hasOwn(typedFields, field) &&
    patchFields.safeParse({ [field]: value }).success &&
    value !== valueOf(record, field) &&
    !keptTexts.some((kept) => kept.field === field && kept.value === value);
  const lost = isLater(context, record, 'keptTexts') ? copied.filter(isLost) : [];
  return [...keptTexts, ...lost].slice(0, LIMITS.keptTextsPerRecord);
}

/** Both texts in one field. Numbers cannot be joined. */
export function joinedText({ kind }: TypedField, current: unknown, kept: KeptText): string | undefined {
  if (kind !== 'line' && kind !== 'note') return undefined;
  const parts = [current, kept.value].filter((part) => !isEmptyValue(part)).map((part) => String(part).trim());
  return parts.join(kind === 'note' ? '\n\n' : ' / ');
}

const settleArgs = z.strictObject({
  field: z.string(),
  keptAt: z.number(),
  value: z.union([z.string(), z.number()]).optional(),
});

export const settleText: Command = {
  summary: 'Removes a kept text, and with a value, writes that to its field',
  actsOn: 'one',
  args: settleArgs,
  isSlight: (args) => settleArgs.safeParse(args).data?.value === undefined,
  run(draft, record, args) {
    const { field, keptAt, value } = parseOrRefuse(settleArgs, args);
    const rules = rulesOf(record.entity);
    if (!Object.hasOwn(rules.typedFields, field)) throw new Refusal(400, 'Only typed fields have kept texts');
    const kept = record.fields.keptTexts.find((text) => text.field === field && text.keptAt === keptAt);
    // Its author can always dismiss it, even from a record that takes no more edits.
    if (kept && kept.by !== draft.context.userId) rules.permit?.(draft, record);
    draft.derive(record, { keptTexts: record.fields.keptTexts.filter((text) => text !== kept) });
    return value === undefined ? undefined : parseOrRefuse(rules.patchFields, { [field]: value });
  },
};
