// Renders the PNGs in assets/ from assets/mark.svg: node dev/scripts/icons.js
const fs = require('node:fs');
const path = require('node:path');
const { chromium } = require('playwright-core');
const { launchOptions } = require('../server/chromium');

const ASSETS = path.resolve(__dirname, '../../assets');
const NO_GROUND = '#ground { display: none }';
const ROUNDED = '#ground { rx: 230px }';
const scaled = (factor) => `#figure { transform: scale(${factor}); transform-origin: center }`;

const PICTURES = [
  { name: 'icon.png', size: 1024, css: '' },
  // Launchers may cut an adaptive icon down to the circle in its middle 61 %.
  { name: 'adaptive-icon.png', size: 1024, css: NO_GROUND + scaled(0.66) },
  { name: 'splash.png', size: 1024, css: NO_GROUND },
  { name: 'mark.png', size: 256, css: ROUNDED },
  { name: 'favicon.png', size: 48, css: ROUNDED + scaled(1.2) },
];

async function renderAll() {
  const svg = fs.readFileSync(path.join(ASSETS, 'mark.svg'), 'utf8');
  const browser = await chromium.launch(launchOptions());
  try {
    for (const { name, size, css } of PICTURES) {
      const page = await browser.newPage({ viewport: { width: size, height: size } });
      await page.setContent(`<style>body, svg { margin: 0; display: block } ${css}</style>${svg}`);
      await page.screenshot({ path: path.join(ASSETS, name), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

renderAll();
