import { Draft, isNews, keepPlace, publish, type Base, type Published, type RecordEdit } from '@couples/domain';
import type { Transaction } from '../../database/database.ts';
import { saveRecords } from '../record-table.ts';
import { RecordLoader } from './record-loader.ts';

/** What one transaction changed, and the stretch of the household's feed that it fills. */
export interface Commit {
  householdId: string;
  actorId: string;
  from: number;
  to: number;
  edits: (RecordEdit & { after: Published })[];
}

export interface Revision {
  userId: string;
  /** When it was made, if not now. */
  editedAt?: number;
  key?: string;
  base?: Base;
  /** The records that it names. */
  ids?: readonly string[];
  /** Other records that its rules will probably read. */
  relatedIds?: readonly string[];
  rules: (draft: Draft) => void;
}

/** A household whose row this transaction holds, so that `updatedAt` follows commit order. */
export class LockedHousehold {
  constructor(
    private readonly transaction: Transaction,
    readonly id: string,
    public cursor: number,
    private readonly announce: (commit: Commit) => void,
  ) {}

  /** Returns every record that the revision named or changed. A refusal is thrown before anything is stored. */
  async revise(revision: Revision): Promise<Published[]> {
    const { userId, editedAt = Infinity, key, base, ids = [], relatedIds = [], rules } = revision;
    const from = this.cursor;
    const firstUpdatedAt = Math.max(Date.now(), from + 1);
    const context = { userId, stamp: Math.min(editedAt, firstUpdatedAt), key, base, position: firstUpdatedAt };
    const loader = new RecordLoader(this.transaction, this.id);
    const touched = await loader.evaluate([...ids, ...relatedIds], () => {
      const draft = new Draft(loader, context);
      rules(draft);
      return draft.finish();
    });

    const edits: Commit['edits'] = [];
    const saved = new Map<string, Published>();
    for (const edit of touched) {
      const old = loader.get(edit.after.id);
      const isQuiet = old && !isNews(edit);
      const after = isQuiet ? keepPlace(edit.after, old) : publish(edit.after, old, firstUpdatedAt + edits.length);
      if (!isQuiet) edits.push({ before: old, after });
      saved.set(after.id, after);
    }
    await saveRecords(this.transaction, this.id, [...saved.values()]);

    if (edits.length > 0) {
      const to = firstUpdatedAt + edits.length - 1;
      this.cursor = to;
      await this.transaction.send('UPDATE households SET cursor = ? WHERE id = ?', [to, this.id]);
      this.transaction.afterCommit(() => this.announce({ householdId: this.id, actorId: userId, from, to, edits }));
    }
    const reported = new Set([...ids, ...edits.map(({ after }) => after.id)]);
    return [...reported].flatMap((id) => saved.get(id) ?? loader.get(id) ?? []);
  }
}
