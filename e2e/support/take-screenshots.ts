// The README's pictures, from the demo's sample data.
import { chromium } from '@playwright/test';
import { spawnServer } from '../../backend/test/support/process.ts';
import { launchOptions } from '../../scripts/chromium.js';
import { Phone } from './phone.ts';

const demo = await spawnServer({}, 'demo', 'robin@example.com');
const browser = await chromium.launch(launchOptions());
try {
  const options = { viewport: { width: 390, height: 780 }, deviceScaleFactor: 1.5 };
  const phone = await (await Phone.create(browser, `http://localhost:${demo.port}`, undefined, options)).open();
  await phone.signIn('alex@example.com', undefined, 'sample-password');
  await phone.tap('Dismiss notification');
  await phone.tap(/^Subtasks of/);
  for (const tab of ['Tasks', 'Shopping', 'Spending', 'Calendar']) {
    await phone.page.emulateMedia({ colorScheme: tab === 'Calendar' ? 'dark' : 'light' });
    await phone.tab(tab);
    await phone.page.waitForTimeout(3000);
    await phone.page.screenshot({ path: `docs/screenshots/${tab.toLowerCase()}.png` });
  }
} finally {
  await browser.close();
  await demo.stop();
}
