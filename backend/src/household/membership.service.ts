import {
  admitMember,
  applyWrite,
  freshInvite,
  Refusal,
  releaseMember,
  requireHousehold,
  STARTER_LISTS,
  type Draft,
  type Fields,
  type Viewer,
} from '@couples/domain';
import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { notMember, signedOut, viewerOf } from '../auth/caller.ts';
import { membershipId, noteEnded } from '../auth/endings.ts';
import { Database, type Transaction } from '../database/database.ts';
import { forgetGaps } from '../sync/feed/feed-gaps.ts';
import { readRecords } from '../sync/record-table.ts';
import { Signals } from '../sync/socket/signals.ts';
import type { LockedHousehold } from '../sync/write/locked-household.ts';
import { onceOnly, readWriter, unlessRefused, type Writer } from '../sync/write/receipts.ts';
import { WritePath } from '../sync/write/write-path.ts';
import { UserEntity } from '../users/user.entity.ts';
import { HouseholdEntity } from './household.entity.ts';
import { unusedInviteCode } from './invite-codes.ts';

export type Household = Fields<'household'> & { id: string };
type Key = string | undefined;

function alreadyInOne(): Refusal {
  return new Refusal(409, 'You are already in a household. Leave it first.');
}

function unknownCode(): Refusal {
  return new Refusal(404, 'No household has this invite code');
}

/** Who belongs to which household. Every transaction here locks the user's row, then the household's. */
@Injectable()
export class MembershipService {
  constructor(
    private readonly database: Database,
    private readonly path: WritePath,
    private readonly signals: Signals,
  ) {}

  async create(userId: string, key: Key, name: string): Promise<Household> {
    const householdId = await this.once(userId, key, async (transaction, user) => {
      if (user.householdId) throw alreadyInOne();
      const [id, now, inviteCode] = [randomUUID(), Date.now(), await unusedInviteCode(transaction)];
      const lists = STARTER_LISTS.map((list, index) => ({ id: randomUUID(), fields: { ...list, order: index } }));
      await transaction.manager.insert(HouseholdEntity, { id, inviteCode, cursor: 0 });
      await this.seat(transaction, user, await this.requireLocked(transaction, id), (draft) => {
        const fields = { name, memberIds: [], createdAt: now, ...freshInvite(inviteCode, now) };
        admitMember(draft, draft.insert('household', id, fields), user.displayName, now);
        for (const list of lists) applyWrite(draft, { op: 'create', entity: 'list', editedAt: now, ...list });
      });
      return id;
    });
    return this.describe(userId, householdId);
  }

  async join(userId: string, key: Key, inviteCode: string): Promise<Household> {
    const householdId = await this.once(userId, key, async (transaction, user) => {
      const row = await transaction.manager.findOneBy(HouseholdEntity, { inviteCode });
      if (user.householdId && user.householdId === row?.id) return row.id;
      if (user.householdId) throw alreadyInOne();
      const household = row && (await this.path.lock(transaction, row.id));
      if (!household) throw unknownCode();
      await this.seat(transaction, user, household, (draft) => {
        const record = requireHousehold(draft, household.id);
        // The code may have been replaced while this waited for the lock.
        if (record.fields.inviteCode !== inviteCode) throw unknownCode();
        admitMember(draft, record, user.displayName, Date.now());
      });
      return household.id;
    });
    return this.describe(userId, householdId);
  }

  async renewInvite({ userId, householdId }: Viewer, key: Key): Promise<Household> {
    await this.once(userId, key, async (transaction, user) => {
      viewerOf(user, householdId);
      await this.replaceInvite(transaction, await this.requireLocked(transaction, householdId), userId);
      return householdId;
    });
    return this.describe(userId, householdId);
  }

  async leave(userId: string, key: Key, householdId: string): Promise<void> {
    await this.once(userId, key, async (transaction, user) => {
      viewerOf(user, householdId);
      await this.unseat(transaction, await this.requireLocked(transaction, householdId), userId);
      return householdId;
    });
    await this.database.scrub();
  }

  async lockUser(transaction: Transaction, userId: string, key?: string): Promise<Writer> {
    await transaction.send('UPDATE users SET "createdAt" = "createdAt" WHERE id = ?', [userId]);
    const user = await readWriter(transaction, userId, key);
    if (!user) throw signedOut();
    return user;
  }

  /** The last one out takes the household and all its data with them. */
  async unseat(transaction: Transaction, household: LockedHousehold, userId: string): Promise<void> {
    const { manager } = transaction;
    const { joinedAt } = await manager.findOneByOrFail(UserEntity, { id: userId });
    await noteEnded(transaction, membershipId(userId, household.id, joinedAt));
    await manager.update(UserEntity, { id: userId }, { householdId: null, prunedUpTo: 0 });
    transaction.afterCommit(() => this.signals.emit({ type: 'accessChanged', userId }));
    if (await manager.existsBy(UserEntity, { householdId: household.id })) {
      await household.revise({ userId, rules: (draft) => releaseMember(draft, requireHousehold(draft, household.id)) });
      await this.replaceInvite(transaction, household, userId);
    } else {
      await manager.delete(HouseholdEntity, { id: household.id });
      await forgetGaps(transaction, household.id);
    }
  }

  private async seat(
    { manager }: Transaction,
    { userId }: Writer,
    household: LockedHousehold,
    rules: (draft: Draft) => void,
  ): Promise<void> {
    const joinedAt = household.cursor;
    await household.revise({ userId, rules });
    await manager.update(UserEntity, { id: userId }, { householdId: household.id, joinedAt });
  }

  private async replaceInvite(transaction: Transaction, household: LockedHousehold, userId: string): Promise<void> {
    const invite = freshInvite(await unusedInviteCode(transaction), Date.now());
    await household.revise({ userId, rules: (draft) => draft.derive(requireHousehold(draft, household.id), invite) });
    await transaction.manager.update(HouseholdEntity, { id: household.id }, { inviteCode: invite.inviteCode });
  }

  private async requireLocked(transaction: Transaction, householdId: string): Promise<LockedHousehold> {
    const household = await this.path.lock(transaction, householdId);
    if (!household) throw notMember();
    return household;
  }

  private async once(
    userId: string,
    key: Key,
    work: (transaction: Transaction, user: Writer) => Promise<string>,
  ): Promise<string | undefined> {
    const result = await this.database.transaction(async (transaction) => {
      const user = await this.lockUser(transaction, userId, key);
      return onceOnly(transaction, user, key, async () => ({ ids: [await work(transaction, user)] }));
    });
    return unlessRefused(result).ids[0];
  }

  /** The household as it stands now, which a repeat from someone who has since left may not see. */
  private async describe(userId: string, id = ''): Promise<Household> {
    const [record] = await this.database.run((sql) => readRecords(sql, id, [id]));
    const fields = record?.fields as Fields<'household'> | undefined;
    if (!fields?.memberIds.includes(userId)) throw notMember();
    return { id, ...fields };
  }
}
