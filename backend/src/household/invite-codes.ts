import { INVITE_ALPHABET, INVITE_CODE_LENGTH } from '@couples/domain';
import { randomInt } from 'node:crypto';
import type { Sql } from '../database/sql.ts';
import { HouseholdEntity } from './household.entity.ts';

export async function unusedInviteCode({ manager }: Sql): Promise<string> {
  for (;;) {
    const letters = Array.from(
      { length: INVITE_CODE_LENGTH },
      () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)],
    );
    const inviteCode = letters.join('');
    if (!(await manager.existsBy(HouseholdEntity, { inviteCode }))) return inviteCode;
  }
}
