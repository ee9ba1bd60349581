import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import supertest from 'supertest';
import { WebSocket } from 'ws';

export const PASSWORD = 'correct horse battery';

let lastEditedAt = 0;

/** A person using the public API. */
export class Client {
  householdId = '';

  constructor(
    public url: string,
    readonly token: string,
    readonly id: string,
  ) {}

  call(method: 'get' | 'post' | 'put' | 'patch' | 'delete', path: string, body?: object, key: string = randomUUID()) {
    const request = supertest(this.url)[method](path);
    return request.auth(this.token, { type: 'bearer' }).set('Idempotency-Key', key).send(body);
  }

  write(method: 'post' | 'patch', path: string, body: object = {}, key?: string) {
    return this.call(method, `/households/${this.householdId}/${path}`, { editedAt: this.now(), ...body }, key);
  }

  now() {
    return (lastEditedAt = Math.max(Date.now(), lastEditedAt + 1));
  }

  async create(collection: string, fields: object, extra: object = {}) {
    const id = randomUUID();
    const { status, body } = await this.write('post', collection, { id, fields, ...extra });
    if (status !== 201) throw new Error(`${status} ${body.message}`);
    return id;
  }

  async batch(writes: object[]) {
    return (await this.call('post', `/households/${this.householdId}/writes`, { writes }).expect(200)).body;
  }

  /** Makes any number of writes in batches, and throws if one is refused. */
  async writeMany(writes: object[]) {
    for (let start = 0; start < writes.length; start += 500) {
      const keyed = writes
        .slice(start, start + 500)
        .map((write) => ({ key: randomUUID(), write: { editedAt: Date.now(), ...write } }));
      const refusal = (await this.batch(keyed)).results.find((result: object) => 'status' in result);
      if (refusal) throw new Error(refusal.message);
    }
  }

  async createMany(entity: string, records: object[]) {
    const writes = records.map((fields) => ({ op: 'create', entity, id: randomUUID(), fields }));
    await this.writeMany(writes);
    return writes.map(({ id }) => id);
  }

  patch(collection: string, id: string, fields: object, extra: object = {}) {
    return this.write('patch', `${collection}/${id}`, { fields, ...extra });
  }

  delete(collection: string, id: string) {
    return this.call('delete', `/households/${this.householdId}/${collection}/${id}?editedAt=${this.now()}`);
  }

  async startHousehold(name = 'Our place') {
    const { body } = await this.call('post', '/households', { name }).expect(201);
    this.householdId = body.id;
    return body;
  }

  async join(code: string) {
    const response = await this.call('post', '/households/join', { code });
    if (response.ok) this.householdId = response.body.id;
    return response;
  }

  leave() {
    return this.call('post', `/households/${this.householdId}/leave`);
  }

  async page(since = 0, limit = 1000) {
    return (await this.call('get', `/households/${this.householdId}/changes?since=${since}&limit=${limit}`).expect(200))
      .body;
  }

  async changes(since = 0, limit = 1000) {
    let page = await this.page(since, limit);
    const all = [...page.changes];
    while (page.more) all.push(...(page = await this.page(page.cursor, limit)).changes);
    return all;
  }

  async all(entity: string) {
    const live = (await this.changes()).filter((change) => change.entity === entity && !change.fields.deleted);
    return live.map(({ id, fields }) => ({ id, ...fields }));
  }

  async see(id: string) {
    return (await this.changes(1)).find((change) => change.id === id)?.fields;
  }

  async starterLists() {
    const lists = await this.all('list');
    const idOf = (name: string): string => lists.find((list) => list.name === name).id;
    return { toDo: idOf('To do'), groceries: idOf('Groceries') };
  }

  async connect(options: WebSocket.ClientOptions = {}) {
    const headers = { Authorization: `Bearer ${this.token}` };
    const socket = new WebSocket(`${this.url.replace('http', 'ws')}/ws`, { headers, ...options });
    const messages: ReturnType<typeof JSON.parse>[] = [];
    socket.on('message', (data) => messages.push(JSON.parse(String(data))));
    const closed = new Promise<number>((resolve) => socket.on('close', resolve));
    await once(socket, 'open');
    const of = (type: string) => messages.filter((message) => message.type === type);
    /** Resolves when whatever the server had for this socket has arrived. */
    async function drain() {
      await new Promise((resolve) => setTimeout(resolve, 100));
      socket.ping();
      await once(socket, 'pong');
    }
    return { socket, messages, closed, of, drain, send: (message: object) => socket.send(JSON.stringify(message)) };
  }

  async listen(options?: WebSocket.ClientOptions) {
    const line = await this.connect(options);
    line.send({ type: 'subscribe', householdId: this.householdId });
    await once(line.socket, 'message');
    return line;
  }
}

export function authorization(redirectUri = 'coupleshousehold://auth') {
  const codeVerifier = randomBytes(32).toString('base64url');
  const query = {
    response_type: 'code',
    client_id: 'app',
    redirect_uri: redirectUri,
    state: 'some-state',
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
  };
  return { query, codeVerifier, redirectUri };
}

export function submitSignInPage(url: string, form: object, query: object = authorization().query) {
  return supertest(url).post('/auth/authorize').query(query).type('form').send(form);
}

/** Goes through the real sign-in page. */
export async function signIn(url: string, form: object) {
  const { query, codeVerifier, redirectUri } = authorization();
  const { headers } = await submitSignInPage(url, { intent: 'signin', password: PASSWORD, ...form }, query).expect(302);
  const code = new URL(headers.location).searchParams.get('code');
  const { body } = await supertest(url).post('/auth/session').send({ code, codeVerifier, redirectUri }).expect(201);
  return Object.assign(new Client(url, body.token, body.user.id), {
    householdId: body.user.householdId ?? '',
    email: body.user.email as string,
  });
}

export function signUp(url: string, displayName = 'Ana', email = `${randomUUID()}@example.com`) {
  return signIn(url, { intent: 'create', displayName, email });
}

export async function pairUp<Partner extends Client>(a: Partner, b: Partner) {
  const household = await a.startHousehold();
  await b.join(household.inviteCode);
  return { a, b, household, ...(await a.starterLists()) };
}
