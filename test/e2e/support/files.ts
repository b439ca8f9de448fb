import type { Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const SAMPLE_DIRECTORY = path.join(__dirname, '../../../dev/public/samples');

export interface PickedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function createJpegFile(buffer: Buffer): PickedFile {
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

export function createJsonFile(buffer: Buffer): PickedFile {
  return { name: 'export.json', mimeType: 'application/json', buffer };
}

export function readSamplePhoto(name: 'target' | 'boutique' | 'amazon-order'): PickedFile {
  return createJpegFile(readFileSync(path.join(SAMPLE_DIRECTORY, `${name}.jpg`)));
}

/** Prints `rows` in the app's monospace font, so `page` must have the app open. */
export async function renderReceiptPhoto(page: Page, rows: string[]): Promise<PickedFile> {
  const base64 = await page.evaluate(async (texts) => {
    const font = '40px DMMono_400Regular';
    const rowHeight = 64;
    await document.fonts.load(font);
    const canvas = Object.assign(document.createElement('canvas'), {
      width: 1000,
      height: (texts.length + 2) * rowHeight,
    });
    const context = canvas.getContext('2d')!;
    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.fillStyle = 'black';
    context.font = font;
    texts.forEach((text, index) => context.fillText(text, rowHeight, (index + 1.5) * rowHeight));
    return canvas.toDataURL('image/jpeg').split(',')[1]!;
  }, rows);
  return createJpegFile(Buffer.from(base64, 'base64'));
}
