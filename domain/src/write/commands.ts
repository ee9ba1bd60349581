import { rulesOf, withContents } from '../entities.ts';
import type { WritableEntity } from '../records.ts';
import { Refusal } from '../refusal.ts';
import type { Editable } from './access.ts';
import type { Command } from './entity-rules.ts';
import { KEPT_TEXT_COMMAND, settleText } from './kept-text.ts';

export const ERASE_COMMAND = 'erase';

/** Their own record, or anyone's that is private to them. */
export function isOwnedBy({ entity, fields, privateTo }: Editable, userId: string): boolean {
  return privateTo === userId || rulesOf(entity).authorOf(fields) === userId;
}

const erase: Command = {
  summary: 'Deletes for good those of the caller’s own records that are deleted',
  actsOn: 'many',
  isSlight: () => true,
  run(draft, record) {
    if (record.state !== 'deleted') return;
    const { label } = rulesOf(record.entity);
    const isOwn = (each: Editable): boolean => isOwnedBy(each, draft.context.userId);
    const records = withContents(draft, record);
    if (!isOwn(record)) throw new Refusal(403, `Only its author can delete this ${label} for good`);
    if (!records.every(isOwn)) {
      throw new Refusal(403, `This ${label} holds things that someone else added, so it cannot be deleted for good`);
    }
    for (const each of records) {
      draft.put({ ...each, fields: {} as Editable['fields'], stamps: {}, history: [], state: 'purged' });
    }
  },
};

/** An entity's own commands, and those that every entity has. */
export function commandsOf(entity: WritableEntity): Record<string, Command> {
  return { [ERASE_COMMAND]: erase, [KEPT_TEXT_COMMAND]: settleText, ...rulesOf(entity).commands };
}
