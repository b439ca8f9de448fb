import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';

import { bundledCatalog } from '@/lib/policies/catalog';

import type { Services } from '../types';
import { imageProcessor } from './imageProcessor';
import { photoPicker } from './photoPicker';
import { createPhotoRedactor } from './photoRedactor';

/** Hermes caches the zone that the process started in; the OS calendar has the current one. */
function getTimeZone(): string {
  const timeZone = getCalendars()[0].timeZone ?? 'UTC';
  // Some Android phones report "GMT+08:00", which Intl rejects. The IANA name of that offset has the opposite sign.
  const [, sign, hours] = /^GMT([+-])(\d\d):00$/.exec(timeZone) ?? [];
  return sign ? `Etc/GMT${sign === '+' ? '-' : '+'}${Number(hours)}` : timeZone;
}

/** The device services whose libraries also run in a browser. */
export function createPortableServices() {
  return {
    imageProcessor,
    photoPicker,
    photoRedactor: createPhotoRedactor(imageProcessor),
    clock: {
      getTime: () => Date.now(),
      getTimeZone,
    },
    createId: () => randomUUID(),
    getDeviceLanguageCodes: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
    policyCatalog: bundledCatalog,
  } satisfies Partial<Services>;
}
