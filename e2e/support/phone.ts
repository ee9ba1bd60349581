import { expect, type Browser, type BrowserContextOptions, type Locator, type Page } from '@playwright/test';
import { PASSWORD, type Client } from '../../backend/test/support/client.ts';

export const PHONE: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'Europe/London',
};

/** A script clicks faster than any person, so each single click is dated later, or it would pass for a double tap. */
function spaceOutClicks() {
  let extraMs = 0;
  Object.defineProperty(UIEvent.prototype, 'timeStamp', {
    get() {
      return Reflect.get(Event.prototype, 'timeStamp', this) + extraMs;
    },
  });
  let isMouse = false;
  addEventListener('pointerdown', ({ pointerType }) => (isMouse = pointerType === 'mouse'), true);
  addEventListener('mousedown', ({ detail }) => (extraMs += isMouse && detail === 1 ? 60_000 : 0), true);
}

/** One partner's phone: a browser context of its own, and the words for using the app on it. */
export class Phone {
  /** Page errors, policy violations and requests to other hosts. */
  readonly faults: string[] = [];

  constructor(
    readonly page: Page,
    readonly url: string,
  ) {
    page.on('pageerror', (error) => this.faults.push(error.stack ?? error.message));
    page.on('console', (message) => /Content Security Policy/.test(message.text()) && this.faults.push(message.text()));
    page.context().on('request', (request) => {
      if (/^http/.test(request.url()) && !request.url().startsWith(url)) this.faults.push(`asked ${request.url()}`);
    });
  }

  /** With an account, it starts as if that person had signed in before. */
  static async create(
    browser: Browser,
    url: string,
    account?: Client & { email?: string },
    options: BrowserContextOptions = {},
  ) {
    const stored = account && {
      token: account.token,
      userId: account.id,
      email: account.email,
      householdId: account.householdId || null,
    };
    const localStorage = stored ? [{ name: 'v1.account', value: JSON.stringify(stored) }] : [];
    const context = await browser.newContext({
      ...PHONE,
      ...options,
      storageState: { cookies: [], origins: [{ origin: url, localStorage }] },
    });
    await context.addInitScript(spaceOutClicks);
    return new Phone(await context.newPage(), url);
  }

  async open() {
    await this.page.goto(this.url);
    return this;
  }

  role(role: Parameters<Page['getByRole']>[0], name: string | RegExp) {
    return this.page.getByRole(role, { name, exact: true });
  }

  button(name: string | RegExp) {
    return this.role('button', name);
  }

  field(name: string | RegExp) {
    return this.page
      .getByLabel(name, { exact: true })
      .and(this.page.locator('input, textarea'))
      .filter({ visible: true });
  }

  checkbox(name: string | RegExp) {
    return this.role('checkbox', name);
  }

  text(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  rows(kind: 'task' | 'subtask' | 'item') {
    return this.page.getByTestId(kind).filter({ visible: true });
  }

  row(kind: 'task' | 'subtask' | 'item', title: string) {
    return this.rows(kind).filter({ has: this.page.getByText(title, { exact: true }) });
  }

  titles(kind: 'task' | 'subtask') {
    return this.rows(kind)
      .getByRole('checkbox')
      .evaluateAll((boxes) => boxes.map((box) => box.ariaLabel));
  }

  get pendingMarks() {
    return this.role('img', 'Waiting to sync');
  }

  get toast() {
    return this.page.getByTestId('toast');
  }

  get dialog() {
    return this.page.getByRole('dialog');
  }

  choose(name: string | RegExp) {
    return this.dialog.getByRole('button', { name, exact: true }).click();
  }

  tap(name: string | RegExp) {
    return this.button(name).click();
  }

  tab(name: string) {
    return this.role('tab', new RegExp(`^${name}(, \\d+ due)?$`)).click();
  }

  async add(field: string, ...lines: string[]) {
    await this.field(field).click();
    for (const line of lines) {
      await this.page.keyboard.insertText(line);
      await this.page.keyboard.press('Enter');
    }
  }

  /** Goes through the real sign-in page. */
  async signIn(email: string, newName?: string, password = PASSWORD) {
    const [popup] = await Promise.all([this.page.waitForEvent('popup'), this.tap('Sign in')]);
    if (newName) {
      await popup.getByLabel('I’m new here').check();
      await popup.getByLabel('Your name').fill(newName);
    }
    await popup.getByLabel('Email').fill(email);
    await popup.getByLabel('Password').fill(password);
    await popup.getByRole('button').click();
  }

  setOffline(isOffline: boolean) {
    return this.page.context().setOffline(isOffline);
  }

  async goOffline() {
    await this.setOffline(true);
    await this.button(/Offline/).waitFor();
  }

  async goOnline() {
    await this.setOffline(false);
    await this.settled();
  }

  /** Waits until the server has answered every edit. */
  async settled() {
    const isWaiting = () =>
      Object.entries(localStorage).some(([key, text]) => key.includes('/queue/') && !JSON.parse(text).refusal);
    await expect.poll(() => this.page.evaluate(isWaiting)).toBe(false);
  }

  /** Cuts the API and the socket but not the app's own files, so that it can restart. Takes effect at the next load. */
  async cutServer() {
    let isCut = true;
    await this.page.route(/\/(households|me|venues)\b/, (route) => (isCut ? route.abort() : route.continue()));
    await this.page.routeWebSocket('**/ws', (socket) => void (isCut ? socket.close() : socket.connectToServer()));
    return () => void (isCut = false);
  }

  /** Local storage and IndexedDB together, as text. */
  stored() {
    return this.page.evaluate<string>(`(async () => {
      const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const all = { ...localStorage };
      for (const { name } of await indexedDB.databases()) {
        const database = await result(indexedDB.open(name));
        const store = database.transaction('cache').objectStore('cache');
        const [keys, values] = await Promise.all([result(store.getAllKeys()), result(store.getAll())]);
        keys.forEach((key, index) => (all[key] = values[index]));
        database.close();
      }
      return JSON.stringify(all);
    })()`);
  }

  /** A real finger, in small moves. */
  async touch(from: { x: number; y: number }, to: { x: number; y: number }) {
    const input = await this.page.context().newCDPSession(this.page);
    const steps = 16;
    for (let step = 0; step <= steps; step++) {
      const point = { x: from.x + ((to.x - from.x) * step) / steps, y: from.y + ((to.y - from.y) * step) / steps };
      await input.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [point],
      });
      await this.page.waitForTimeout(step === steps ? 150 : 25);
    }
    await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    // The row takes this long to settle, and takes no other gesture until it has.
    await this.page.waitForTimeout(500);
  }

  async swipe(row: Locator) {
    const { x, y } = await centreOf(row.getByRole('checkbox'));
    await this.touch({ x: x + 220, y }, { x: x + 20, y });
  }

  async drag(title: string, onto: Locator) {
    const from = await centreOf(this.button(`Move or delete ${title}`));
    await this.touch(from, { x: from.x, y: (await centreOf(onto)).y });
  }
}

export async function centreOf(target: Locator) {
  const { x, y, width, height } = (await target.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}
