// Renders every app image from assets/icon.svg. Each variant restyles the SVG's elements by id.
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { launchChromium } from './launchChromium';

const ASSET_DIRECTORY = path.join(__dirname, '../../assets');

const NO_BACKGROUND = '#background { display: none }';
// Android draws only the alpha channel of these images, so the rows and the arrow become holes in the paper.
const SILHOUETTE = '#rows, #arrow { stroke: black } #mark { filter: url(#white-to-alpha) }';
const SILHOUETTE_FILTER = `<svg width="0" height="0"><filter id="white-to-alpha">
  <feColorMatrix values="0 0 0 0 1  0 0 0 0 1  0 0 0 0 1  1 0 0 1 -1" /></filter></svg>`;
// A launcher may mask everything outside a circle of 66/108 of an adaptive icon's width.
const ADAPTIVE_SCALE = '#mark { scale: 0.68 }';

const VARIANTS = [
  { fileName: 'icon.png', size: 1024, css: '' },
  { fileName: 'adaptive-icon.png', size: 1024, css: NO_BACKGROUND + ADAPTIVE_SCALE },
  { fileName: 'monochrome-icon.png', size: 1024, css: NO_BACKGROUND + ADAPTIVE_SCALE + SILHOUETTE },
  { fileName: 'notification-icon.png', size: 96, css: `${NO_BACKGROUND + SILHOUETTE} #mark { scale: 1.4 }` },
  // The tile disappears into the dark splash, and sets the white paper off from the light one.
  { fileName: 'splash-icon.png', size: 1024, css: '#background { rx: 230px }' },
];

async function renderIcons() {
  const svg = readFileSync(path.join(ASSET_DIRECTORY, 'icon.svg'), 'utf8');
  const browser = await launchChromium();
  for (const { fileName, size, css } of VARIANTS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<style>body { margin: 0 } svg { display: block } #mark { transform-origin: center } ${css}</style>
      ${svg}${SILHOUETTE_FILTER}`,
    );
    // The App Store refuses an icon that has an alpha channel.
    await page.screenshot({ path: path.join(ASSET_DIRECTORY, fileName), omitBackground: css !== '' });
  }
  await browser.close();
}

void renderIcons();
