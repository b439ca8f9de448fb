import { test as baseTest, type BrowserContext, expect } from '@playwright/test';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Language } from '@/lib/settings/types';

import { AppPage } from './AppPage';
import { shiftClock } from './clock';
import { readSamplePhoto } from './files';

/** Noon in the config's time zone, a few days after the purchases on the sample photos. */
const START_TIME = '2027-01-10T12:00:00-06:00';

interface Fixtures {
  /** Fails the test on an uncaught error, a console error or a request to another host in `context`. */
  createApp: (context: BrowserContext) => Promise<AppPage>;
  app: AppPage;
}

const isExternalUrl = (url: string) => /^(http|ws)s?:/.test(url) && new URL(url).hostname !== 'localhost';

export const test = baseTest.extend<Fixtures>({
  launchOptions: [
    async ({ launchOptions }, provide, { project, workerIndex }) => {
      // A JPEG is a Motion JPEG of one frame. Chromium selects the decoder by the file extension.
      const videoPath = path.join(project.outputDir, `camera-${workerIndex}.mjpeg`);
      mkdirSync(project.outputDir, { recursive: true });
      writeFileSync(videoPath, readSamplePhoto('target').buffer);
      const cameraArguments = [
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${videoPath}`,
      ];
      await provide({ ...launchOptions, args: [...(launchOptions.args ?? []), ...cameraArguments] });
    },
    { scope: 'worker' },
  ],

  createApp: async ({ locale }, provide) => {
    const pageErrors: string[] = [];
    const externalUrls: string[] = [];
    await provide(async (context) => {
      context.on('request', (request) => {
        if (isExternalUrl(request.url())) externalUrls.push(request.url());
      });
      context.on('weberror', (webError) => pageErrors.push(String(webError.error().stack)));
      context.on('console', (message) => {
        // Chromium requests a favicon by itself, and the preview has none.
        const isFavicon = message.location().url.endsWith('/favicon.ico');
        if (message.type() === 'error' && !isFavicon) pageErrors.push(message.text());
      });
      await context.addInitScript(shiftClock, Date.parse(START_TIME) - Date.now());
      const language = new Intl.Locale(locale!).language as Language;
      return new AppPage(await context.newPage(), language);
    });
    expect.soft(pageErrors, 'page errors').toEqual([]);
    expect.soft(externalUrls, 'requests to other hosts').toEqual([]);
  },

  app: async ({ context, createApp }, provide) => provide(await createApp(context)),
});
