import { FORMER_MEMBER, renameMember, type User } from '@couples/domain';
import { Injectable } from '@nestjs/common';
import { signedOut } from '../auth/caller.ts';
import { endSessions } from '../auth/endings.ts';
import { SessionEntity } from '../auth/session.entity.ts';
import { Database } from '../database/database.ts';
import { MembershipService } from '../household/membership.service.ts';
import { purgePrivateTo } from '../sync/expiry.ts';
import { householdsKnowing } from '../sync/record-table.ts';
import { Signals } from '../sync/socket/signals.ts';
import { WritePath } from '../sync/write/write-path.ts';
import { UserEntity } from './user.entity.ts';

@Injectable()
export class UsersService {
  constructor(
    private readonly database: Database,
    private readonly membership: MembershipService,
    private readonly path: WritePath,
    private readonly signals: Signals,
  ) {}

  profile(id: string): Promise<User> {
    return this.database.run(async ({ manager }) => {
      const user = await manager.findOneBy(UserEntity, { id });
      if (!user) throw signedOut();
      const sessions = await manager.findBy(SessionEntity, { userId: id });
      const pushTokens = [...new Set(sessions.flatMap(({ pushToken }) => pushToken ?? []))];
      const { displayName, email, householdId, createdAt } = user;
      return { id, displayName, email, householdId, pushTokens, createdAt };
    });
  }

  async rename(userId: string, displayName: string): Promise<User> {
    await this.database.transaction(async (transaction) => {
      const { householdId } = await this.membership.lockUser(transaction, userId);
      await transaction.manager.update(UserEntity, { id: userId }, { displayName });
      const household = householdId ? await this.path.lock(transaction, householdId) : undefined;
      await household?.revise({ userId, rules: (draft) => renameMember(draft, displayName) });
    });
    return this.profile(userId);
  }

  /** Also reaches the households that they left earlier, where their name and private lists remain. */
  async erase(userId: string): Promise<void> {
    await this.database.transaction(async (transaction) => {
      const user = await this.membership.lockUser(transaction, userId);
      for (const householdId of await householdsKnowing(transaction, userId)) {
        const household = await this.path.lock(transaction, householdId);
        await household?.revise({ userId, rules: (draft) => renameMember(draft, FORMER_MEMBER) });
        if (household?.id === user.householdId) await this.membership.unseat(transaction, household, userId);
      }
      await purgePrivateTo(transaction, userId);
      await endSessions(transaction, 'userId', userId);
      await transaction.manager.delete(UserEntity, { id: userId });
    });
    this.signals.emit({ type: 'accessChanged', userId });
    await this.database.scrub();
  }
}
