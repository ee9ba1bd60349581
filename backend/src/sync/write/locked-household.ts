import {
  CLOCK_TOLERANCE_MS,
  Draft,
  isNews,
  keepPlace,
  publish,
  type Base,
  type Published,
  type RecordEdit,
} from '@couples/domain';
import type { Transaction } from '../../database/database.ts';
import type { FeedGaps } from '../feed/feed-gaps.ts';
import { saveRecords } from '../record-table.ts';
import { RecordLoader } from './record-loader.ts';
import { SLICE, slicesOf } from './slices.ts';

/** More than any write on named records and their parents comes to, so only a large list is ever stored in parts. */
const MOST_AT_ONCE = 3 * SLICE;

/** What one transaction changed, and the stretch of the household's feed that it fills. */
export interface Commit {
  householdId: string;
  actorId: string;
  key?: string;
  from: number;
  to: number;
  edits: (RecordEdit & { after: Published })[];
  /** It tells of nothing new, so nobody is notified. */
  isSilent?: boolean;
}

export interface Revision {
  userId: string;
  /** When it was made, if not now. */
  editedAt?: number;
  key?: string;
  base?: Base;
  isSilent?: boolean;
  /** The records that it names. */
  ids?: readonly string[];
  /** Other records that its rules will probably read. */
  relatedIds?: readonly string[];
  rules: (draft: Draft) => void;
  /** With this, a very large revision is read and stored in parts, so that other households do not wait for it. */
  inParts?: {
    pause(): Promise<void>;
    /** Sees to it that the revision is run again if the server stops before its last part. */
    beforeStoring(): Promise<void>;
  };
}

/** A household whose row this transaction holds, so that `updatedAt` follows commit order. */
export class LockedHousehold {
  private hasWritten = false;

  constructor(
    private readonly transaction: Transaction,
    readonly id: string,
    public cursor: number,
    private readonly gaps: FeedGaps,
    private readonly announce: (commit: Commit) => void,
  ) {}

  /** Returns every record that the revision named or changed. A refusal is thrown before anything is stored. */
  async revise(revision: Revision): Promise<Published[]> {
    const { userId, editedAt = Infinity, key, base, ids = [], relatedIds = [], rules, inParts } = revision;
    const now = Date.now();
    let position = this.hasWritten ? Math.max(now, this.cursor + 1) : this.gaps.placeAfter(this.id, this.cursor, now);
    // Places never repeat, which keeps stamps apart, but they are no use as times once a wrong clock has moved them on.
    const stamp = Math.min(editedAt, position <= now + CLOCK_TOLERANCE_MS ? position : now);
    const loader = new RecordLoader(this.transaction, this.id, inParts?.pause);
    const draft = await loader.evaluate([...ids, ...relatedIds], () => {
      const attempt = new Draft(loader, { userId, stamp, key, base, position, now });
      rules(attempt);
      attempt.runLastSteps();
      return attempt;
    });

    const touched = draft.edits();
    const isLarge = inParts !== undefined && touched.length > MOST_AT_ONCE;
    if (isLarge) await inParts.beforeStoring();
    const changed = new Map<string, Published>();
    // What a list holds is stored before the list, so that running the revision again finishes it.
    for (const part of isLarge ? slicesOf(touched.reverse()) : [touched]) {
      if (isLarge) await inParts.pause();
      const finished = part.map((edit) => draft.withHistory(edit));
      for (const { after } of await this.store(finished, position, revision)) changed.set(after.id, after);
      position = Math.max(position, this.cursor + 1);
    }
    return [...new Set([...ids, ...changed.keys()])].flatMap((id) => changed.get(id) ?? loader.get(id) ?? []);
  }

  private async store(
    touched: RecordEdit[],
    first: number,
    { userId, key, isSilent }: Revision,
  ): Promise<Commit['edits']> {
    const { transaction, id: householdId, cursor: from } = this;
    const edits: Commit['edits'] = [];
    const quiet: Published[] = [];
    for (const edit of touched) {
      const before = edit.before as Published | undefined;
      if (before && !isNews(edit)) quiet.push(keepPlace(edit.after, before));
      else edits.push({ before, after: publish(edit.after, before, first + edits.length) });
    }
    await saveRecords(transaction, householdId, [...quiet, ...edits.map(({ after }) => after)]);
    if (edits.length === 0) return edits;

    const to = first + edits.length - 1;
    if (!this.hasWritten) await this.gaps.note(transaction, householdId, from, first, to);
    this.hasWritten = true;
    this.cursor = to;
    await transaction.send('UPDATE households SET cursor = ? WHERE id = ?', [to, householdId]);
    transaction.afterCommit(() => this.announce({ householdId, actorId: userId, key, from, to, edits, isSilent }));
    return edits;
  }
}
