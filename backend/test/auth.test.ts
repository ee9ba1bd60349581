import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';
import { authorization, PASSWORD, signIn, signUp, submitSignInPage } from './support/client.ts';
import { startTestServer } from './support/server.ts';
import { skipAhead, useServer } from './support/use-server.ts';

const server = useServer();
const newcomer = () => ({
  intent: 'create',
  displayName: 'Ana',
  email: `${randomUUID()}@example.com`,
  password: PASSWORD,
});

async function codeFor(flow = authorization()) {
  const { headers } = await submitSignInPage(server.url, newcomer(), flow.query);
  const returned = new URL(headers.location).searchParams;
  expect(returned.get('state')).toBe('some-state');
  return { code: returned.get('code'), codeVerifier: flow.codeVerifier, redirectUri: flow.redirectUri };
}

const exchange = (body: object) => supertest(server.url).post('/auth/session').send(body);

describe('signing in', () => {
  it('ignores the case and outer spaces of an email', async () => {
    const created = await signUp(server.url, ' Ana ', ' Ana@Example.com ');
    const again = await signIn(server.url, { email: 'ANA@example.COM  ' });
    const { body } = await again.call('get', '/me');
    expect(body).toEqual({
      id: created.id,
      displayName: 'Ana',
      email: 'ana@example.com',
      householdId: null,
      pushTokens: [],
      createdAt: expect.any(Number),
    });
  });

  it.each([
    [{ email: 'nobody' }, 'Enter a valid email address'],
    [{ password: 'short' }, 'at least 8 characters'],
    [{ password: 'é'.repeat(37) }, 'Password is too long'],
    [{ displayName: '  ' }, 'Name cannot be blank'],
  ])('explains %j', async (fault, message) => {
    const { status, text } = await submitSignInPage(server.url, { ...newcomer(), ...fault });
    expect([status, text]).toEqual([400, expect.stringContaining(message)]);
  });

  it('shows what was typed as text, and never the password', async () => {
    const { text } = await submitSignInPage(server.url, { ...newcomer(), displayName: '"><b>Ana', email: 'x' });
    expect(text).toContain('value="&quot;&gt;&lt;b&gt;Ana"');
    expect(text).not.toContain(PASSWORD);
  });

  it('refuses a wrong password, an unknown email and a second account', async () => {
    const { email } = await signUp(server.url);
    for (const form of [
      { email, password: 'not the one' },
      { email: 'no@example.com', password: PASSWORD },
    ]) {
      expect((await submitSignInPage(server.url, { intent: 'signin', ...form })).text).toContain(
        'Wrong email or password',
      );
    }
    await submitSignInPage(server.url, { ...newcomer(), displayName: 'Ben', email: email.toUpperCase() }).expect(409);
  });

  it.each([
    { redirect_uri: 'https://example.com/app/' },
    { redirect_uri: 'coupleshousehold://auth/more' },
    { code_challenge_method: 'plain' },
    { code_challenge: undefined },
    { client_id: 'other' },
  ])('never redirects for %j', async (fault) => {
    const { status, headers } = await submitSignInPage(server.url, newcomer(), { ...authorization().query, ...fault });
    expect([status, headers.location]).toEqual([400, undefined]);
  });

  it('takes a code once, soon, and only with its verifier and address', async () => {
    const good = await codeFor(authorization(`${server.settings.publicUrl}/app/`));
    expect((await Promise.all([exchange(good), exchange(good)])).map(({ status }) => status).sort()).toEqual([
      201, 401,
    ]);
    await exchange({ ...(await codeFor()), codeVerifier: authorization().codeVerifier }).expect(401, {
      message: 'Sign-in failed, try again',
    });
    await exchange({ ...(await codeFor()), redirectUri: `${server.settings.publicUrl}/app/` }).expect(401);
    const stale = await codeFor();
    skipAhead(10 * 60_000);
    await exchange(stale).expect(401);
  });

  it('stores neither token nor password', async () => {
    const { token } = await signUp(server.url);
    expect(await server.dump()).not.toMatch(new RegExp(`${token}|${PASSWORD}`));
  });

  it('takes no new account when sign-up is closed', async () => {
    const closed = await startTestServer({ SIGN_UP: 'off' });
    onTestFinished(closed.stop);
    await submitSignInPage(closed.url, newcomer()).expect(403);
    expect((await supertest(closed.url).get('/auth/authorize').query(authorization().query)).text).not.toContain(
      'Create account',
    );
  });
});

describe('signing out', () => {
  it('ends that session with its socket and push token, and no other', async () => {
    const { a } = await server.couple();
    const tablet = await server.session(a.id);
    await a.call('put', '/me/push-token', { token: 'phone-token', device: 'Phone' }).expect(204);
    expect((await tablet.call('get', '/me')).body.pushTokens).toEqual(['phone-token']);
    const line = await a.listen();

    await a.call('delete', '/auth/session').expect(204);
    expect(await line.closed).toBe(4401);
    await a.call('get', '/me').expect(401);
    expect((await tablet.call('get', '/me')).body.pushTokens).toEqual([]);
  });
});
