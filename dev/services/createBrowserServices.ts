import { createPortableServices } from '@/lib/services/device/createPortableServices';
import { createTextRecognizer } from '@/lib/services/device/createTextRecognizer';
import type { Services, SqlDatabase, TextRecognizer } from '@/lib/services/types';
import { openDatabaseAsync } from 'expo-sqlite';

import { seedSamples } from '../samples/seedSamples';
import type { Switches } from '../switches';
import { fileTransfer } from './fileTransfer';
import { photoStorage } from './photoStorage';
import { createReminderScheduler } from './reminderScheduler';
import { recognizeLines } from './tesseract';
import { TimePicker } from './TimePicker';

const FUTURE_DATABASE_VERSION = 1_000_000;

const waitForever = () => new Promise<never>(() => {});

const SIMULATED_RECOGNIZERS: Record<NonNullable<Switches['ocr']>, TextRecognizer['recognizeLines']> = {
  error: () => Promise.reject(new Error('Recognition failed because of ocr=error')),
  empty: () => Promise.resolve([]),
  pending: waitForever,
};

const SIMULATED_DATABASES: Record<NonNullable<Switches['database']>, () => Promise<SqlDatabase>> = {
  error: () => Promise.reject(new Error('Opening failed because of database=error')),
  async newer() {
    const database = await openDatabaseAsync(':memory:');
    await database.execAsync(`PRAGMA user_version = ${FUTURE_DATABASE_VERSION}`);
    return database;
  },
  pending: waitForever,
};

export function createBrowserServices(switches: Switches): Services {
  async function openDatabase() {
    const database = await openDatabaseAsync('tillday.db');
    if (switches.samples)
      await seedSamples({ ...services, openDatabase: async () => database }, switches.samples);
    return database;
  }

  const services: Services = {
    ...createPortableServices(),
    openDatabase: switches.database ? SIMULATED_DATABASES[switches.database] : openDatabase,
    textRecognizer: createTextRecognizer(switches.ocr ? SIMULATED_RECOGNIZERS[switches.ocr] : recognizeLines),
    reminderScheduler: createReminderScheduler(switches.notifications ?? 'granted'),
    photoStorage,
    fileTransfer,
    // Temporary images are `blob:` URLs, which the browser releases with the page.
    clearTemporaryFiles: () => Promise.resolve(),
    // `console.warn` would cover the screen with Expo's log overlay.
    errorLog: { recordError: (operation, error) => console.info(`${operation} failed`, error), clear() {} },
    openSystemSettings: () => window.alert("On a phone, this opens the app's page in the system settings."),
    TimePicker,
  };
  if (switches.library === 'denied') {
    services.photoPicker = { ...services.photoPicker, pickPhoto: () => Promise.resolve({ kind: 'denied' }) };
  }
  return services;
}
