// Draws the app's icons: a house with two linked rings.
import { chromium } from '@playwright/test';
import { fileURLToPath } from 'node:url';
import { launchOptions } from './chromium.js';

const [AMBER, BROWN, CREAM] = ['#F0AC3C', '#33230F', '#FBF5EC'];

const mark = (
  scale,
) => `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)" stroke="${BROWN}" stroke-linejoin="round">
  <path d="M50 20 L79 44 V78 H21 V44 Z" fill="${CREAM}" stroke-width="5"/>
  <g fill="none" stroke-width="4"><circle cx="43" cy="57" r="10"/><circle cx="57" cy="57" r="10"/></g></g>`;

const ICONS = {
  icon: `<rect width="100" height="100" fill="${AMBER}"/>${mark(1)}`,
  // Android masks all but the middle two thirds.
  mark: mark(0.68),
  splash: `<circle cx="50" cy="50" r="50" fill="${AMBER}"/>${mark(0.85)}`,
};

const browser = await chromium.launch(launchOptions());
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
for (const [name, shapes] of Object.entries(ICONS)) {
  await page.setContent(`<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${shapes}</svg>`);
  await page.screenshot({
    path: fileURLToPath(new URL(`../mobile/assets/${name}.png`, import.meta.url)),
    omitBackground: true,
  });
}
await browser.close();
