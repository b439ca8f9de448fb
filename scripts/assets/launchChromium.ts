import { chromium } from '@playwright/test';
import { execFileSync } from 'node:child_process';

/** Starts the Chromium that `CHROMIUM_PATH` names, or else the one on PATH. */
export function launchChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  return chromium.launch({ executablePath });
}
