import { chromium } from '@playwright/test';
import { execFileSync } from 'node:child_process';

/** The Chromium that `CHROMIUM_PATH` names, or else the one on PATH. */
export function findChromium(): string {
  return process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
}

export function launchChromium() {
  return chromium.launch({ executablePath: findChromium() });
}
