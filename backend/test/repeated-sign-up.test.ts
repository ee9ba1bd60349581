import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { PASSWORD, signUp, submitSignInPage } from './support/client.ts';
import { useServer } from './support/use-server.ts';

const server = useServer();

it('signs in to one account when the form that creates it comes twice at once, or again later', async () => {
  const email = `${randomUUID()}@example.com`;
  const send = () => signUp(server.url, 'Ana', email);
  const [first, second] = await Promise.all([send(), send()]);
  expect([second.id, (await send()).id]).toEqual([first.id, first.id]);
});

it.each([{ password: 'not the same one' }, { displayName: 'Ben' }])('takes %j as another form', async (change) => {
  const { email } = await signUp(server.url, 'Ana');
  const form = { intent: 'create', displayName: 'Ana', email, password: PASSWORD, ...change };
  const { status, text } = await submitSignInPage(server.url, form);
  expect([status, text]).toEqual([409, expect.stringContaining('already has an account')]);
});
