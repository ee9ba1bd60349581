import { randomBytes } from 'node:crypto';
import { AuthorizationCodeEntity } from '../auth/authorization-code.entity.ts';
import { emailSchema, hashPassword } from '../auth/credentials.ts';
import { endSessions } from '../auth/endings.ts';
import type { Database } from '../database/database.ts';
import { OperatorError } from '../operator-error.ts';
import { UserEntity } from '../users/user.entity.ts';

/** Returns the new password. It is made here, so that none is typed into a shell's history. */
export async function resetPassword(database: Database, typedEmail: string): Promise<string> {
  const email = emailSchema.safeParse(typedEmail).data ?? '';
  const password = randomBytes(12).toString('base64url');
  const passwordHash = await hashPassword(password);
  await database.transaction(async (transaction) => {
    const { manager } = transaction;
    const user = await manager.findOneBy(UserEntity, { email });
    if (!user) throw new OperatorError(`No account has the email ${typedEmail}.`);
    await manager.update(UserEntity, { id: user.id }, { passwordHash });
    await endSessions(transaction, 'userId', user.id);
    await manager.delete(AuthorizationCodeEntity, { userId: user.id });
  });
  return password;
}
