import supertest from 'supertest';
import { expect, it, onTestFinished } from 'vitest';
import { readSettings } from '../src/settings.ts';
import { authorization } from './support/client.ts';
import { startTestServer } from './support/server.ts';
import { useServer } from './support/use-server.ts';

const server = useServer({ PUBLIC_URL: 'https://home.example.com/' });

it('sends the root to the app on the public address', async () => {
  expect((await supertest(server.url).get('/')).headers.location).toBe('https://home.example.com/app/');
});

it('puts security headers on its pages', async () => {
  const { headers } = await supertest(server.url).get('/auth/authorize').query(authorization().query).expect(200);
  expect(headers).toMatchObject({
    'content-security-policy': expect.stringMatching(/default-src 'self'.*frame-ancestors 'self'/),
    'strict-transport-security': expect.stringContaining('max-age'),
    'x-content-type-options': 'nosniff',
    'referrer-policy': 'no-referrer',
    'cache-control': 'no-store',
  });
});

it('shows help at /support, or goes to the community that is set', async () => {
  expect((await supertest(server.url).get('/support').expect(200)).text).toContain('<h1>Help</h1>');
  const linked = await startTestServer({ SUPPORT_URL: 'https://forum.example.com/couples' });
  onTestFinished(linked.stop);
  await supertest(linked.url).get('/support').expect(302).expect('Location', 'https://forum.example.com/couples');
});

it('describes the API with its fields', async () => {
  const { body } = await supertest(server.url).get('/docs-json').expect(200);
  const create = body.paths['/households/{h}/tasks'].post;
  expect(create.requestBody.content['application/json'].schema.properties.fields.properties.title.maxLength).toBe(200);
  expect(create.responses['2XX'].content['application/json'].schema.properties).toHaveProperty('changes');
  expect(create.parameters.map(({ name }: { name: string }) => name)).toEqual(
    expect.arrayContaining(['h', 'Idempotency-Key']),
  );
  expect(Object.keys(body.paths)).toEqual(
    expect.arrayContaining(['/auth/session', '/venues/nearby', '/households/{h}/wishes/{id}/claim']),
  );
});

it.each([
  [{ PORT: 'eighty' }, 'PORT: must be a number'],
  [{ PUBLIC_URL: 'home.example.com' }, 'PUBLIC_URL: must be an address'],
  [{ PUBLIC_URL: 'https://example.com/home' }, 'PUBLIC_URL: must have no path'],
  [{ SIGN_UP: 'maybe' }, 'SIGN_UP: must be on or off'],
  [{ DATABASE_URL: 'mysql://db' }, 'DATABASE_URL: must start with postgres://'],
])('names what is wrong with the setting %j', (env, message) => {
  expect(() => readSettings(env)).toThrow(message);
});

it('reads settings with stray case and spaces, and takes an empty one as not set', () => {
  expect(readSettings({ SIGN_UP: ' OFF ', SUPPORT_URL: '' })).toMatchObject({
    signUp: false,
    supportUrl: undefined,
    host: '127.0.0.1',
    rateLimits: true,
  });
});
