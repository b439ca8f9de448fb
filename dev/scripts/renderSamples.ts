// Renders each page of samples/pages/ to a JPEG in public/samples/.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { launchChromium } from '../../scripts/assets/launchChromium';

const PAGE_DIRECTORY = path.join(__dirname, '../samples/pages');
const OUTPUT_DIRECTORY = path.join(__dirname, '../public/samples');

async function renderSamples() {
  const browser = await launchChromium();
  const page = await browser.newPage({ deviceScaleFactor: 2 });
  for (const fileName of readdirSync(PAGE_DIRECTORY).filter((name) => name.endsWith('.html'))) {
    await page.goto(pathToFileURL(path.join(PAGE_DIRECTORY, fileName)).href);
    const outputPath = path.join(OUTPUT_DIRECTORY, `${path.parse(fileName).name}.jpg`);
    await page.locator('main').screenshot({ path: outputPath, quality: 70 });
  }
  await browser.close();
}

void renderSamples();
