import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';

import { bundledCatalog } from '@/lib/policies/catalog';

import type { Services } from '../types';
import { imageProcessor } from './imageProcessor';
import { photoPicker } from './photoPicker';
import { createPhotoRedactor } from './photoRedactor';

/** The device services whose libraries also run in a browser. */
export function createPortableServices() {
  return {
    imageProcessor,
    photoPicker,
    photoRedactor: createPhotoRedactor(imageProcessor),
    clock: {
      getTime: () => Date.now(),
      // Hermes caches the zone that the process started in; the OS calendar has the current one.
      getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
    },
    createId: () => randomUUID(),
    getDeviceLanguageCodes: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
    policyCatalog: bundledCatalog,
  } satisfies Partial<Services>;
}
