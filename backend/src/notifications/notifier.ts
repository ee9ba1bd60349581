import { canSee, noticeFor } from '@couples/domain';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.ts';
import { Log } from '../log.ts';
import type { Commit } from '../sync/write/locked-household.ts';
import { WritePath } from '../sync/write/write-path.ts';
import { PushService } from './push.service.ts';

/** Turns commits into notifications. A repeated write commits no change, so it notifies nobody. */
@Injectable()
export class Notifier {
  constructor(
    path: WritePath,
    log: Log,
    private readonly database: Database,
    private readonly push: PushService,
  ) {
    path.commits.subscribe((commit) => void this.notify(commit).catch(log.failure));
  }

  private async notify({ householdId, actorId, edits, isSilent }: Commit): Promise<void> {
    if (isSilent) return;
    const news = edits.flatMap((edit) => {
      const notice = noticeFor(edit, actorId);
      return notice ? [{ notice, record: edit.after }] : [];
    });
    if (news.length === 0) return;
    const others = await this.database.run((sql) =>
      sql.query<{ id: string }>('SELECT id FROM users WHERE "householdId" = ? AND id <> ?', [householdId, actorId]),
    );
    for (const { id } of others) {
      // One gesture is one notification, however many records it names.
      const first = news.find(({ record }) => canSee(record, id));
      if (first) this.push.send(id, first.notice.kind, first.notice.payload);
    }
  }
}
