// Draws the app's icons into assets/. Needs the root package's playwright-core, and Chromium.
import { fileURLToPath } from 'node:url';
import { launchChromium } from '../../e2e/support/chromium.js';

const GRADIENT = `<linearGradient id="g" x2="1" y2="1"><stop stop-color="#22c1c3"/>
  <stop offset=".4" stop-color="#43cea2"/><stop offset="1" stop-color="#185a9d"/></linearGradient>`;

// A cup with a straw, and a heartbeat cut through it.
const mark = (scale) => `
  <mask id="m"><rect width="100" height="100" fill="#fff"/>
    <path d="M26 60h14l5-10 9 20 5-10h15" fill="none" stroke="#000" stroke-width="4.5"
      stroke-linejoin="round"/></mask>
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)" fill="#fff">
    <path d="M53 31l4-14 10-2" fill="none" stroke="#fff" stroke-width="4.5"
      stroke-linecap="round" stroke-linejoin="round"/>
    <rect x="26" y="30" width="48" height="7" rx="3.5"/>
    <path mask="url(#m)" d="M30 40h40l-4.6 40.5a5 5 0 0 1-5 4.5H39.6a5 5 0 0 1-5-4.5z"/>
  </g>`;

const ground = (corner) => `<rect width="100" height="100" rx="${corner}" fill="url(#g)"/>`;

const ICONS = [
  ['icon', 1024, ground(0) + mark(0.95)],
  ['logo', 144, ground(24) + mark(1)],
  // Android crops an adaptive icon to its middle two thirds.
  ['icon-foreground', 432, mark(0.66)],
  ['icon-background', 432, ground(0)],
  ['notification-icon', 96, mark(1.25)],
];

const browser = await launchChromium();
for (const [name, size, shapes] of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<body style="margin:0"><svg viewBox="0 0 100 100" display="block">${GRADIENT}${shapes}</svg>`,
  );
  const path = fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url));
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
