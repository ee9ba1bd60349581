import { Refusal } from '@couples/domain';
import { Injectable } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { Database } from '../database/database.ts';
import { Settings } from '../settings.ts';
import { UserEntity } from '../users/user.entity.ts';
import { hashPassword, passwordMatches, type SignInForm } from './credentials.ts';

@Injectable()
export class AccountsService {
  constructor(
    private readonly database: Database,
    private readonly settings: Settings,
  ) {}

  /** The id of the user whom the form signs in or creates. Hashing is slow, so it runs outside the database's gate. */
  async identify(form: SignInForm): Promise<string> {
    if (form.intent === 'signin') {
      const user = await this.byEmail(form.email);
      const isRight = await passwordMatches(form.password, user?.passwordHash);
      if (!user || !isRight) throw new Refusal(401, 'Wrong email or password');
      return user.id;
    }

    if (!this.settings.signUp) throw new Refusal(403, 'This server is not taking new accounts');
    const { email, displayName } = form;
    const passwordHash = await hashPassword(form.password);
    const user = { id: randomUUID(), email, displayName, passwordHash, joinedAt: 0, createdAt: Date.now() };
    await this.database.run(({ manager }) =>
      manager.createQueryBuilder().insert().into(UserEntity).values(user).orIgnore().execute(),
    );
    const holder = await this.byEmail(email);
    if (holder?.id === user.id) return user.id;

    // A double tap, or a retry on a bad signal, sends the same form again.
    const isSameForm =
      holder?.displayName === displayName && (await passwordMatches(form.password, holder.passwordHash));
    if (!isSameForm) throw new Refusal(409, 'This email already has an account. Sign in instead.');
    return holder.id;
  }

  private byEmail(email: string): Promise<UserEntity | null> {
    return this.database.run(({ manager }) => manager.findOneBy(UserEntity, { email }));
  }
}
