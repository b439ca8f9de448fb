import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/assets/launchChromium';

const PORT = 8092;

export default defineConfig({
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  // The timeouts allow for OCR in both workers at once on two cores.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: `http://localhost:${PORT}`,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    permissions: ['camera'],
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        '--disable-quic',
        '--disable-gpu',
        // A request for another host fails its test, and must not reach that host either.
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost',
        // Hinting rounds glyph advances, so text would wrap differently than on a phone.
        '--font-render-hinting=none',
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
  webServer: {
    command: `npm run preview:export && npm run preview:serve -- --port ${PORT}`,
    url: `http://localhost:${PORT}`,
    // The export takes minutes when Metro's cache is cold.
    timeout: 600_000,
  },
});
