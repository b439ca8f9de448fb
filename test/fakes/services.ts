import { bundledCatalog } from '@/lib/policies/catalog';
import type { Services } from '@/lib/services/types';

import { FakeClock } from './clock';
import { FakeDatabaseFile } from './databaseFile';
import { FakeErrorLog } from './errorLog';
import { FakeTimePicker } from './FakeTimePicker';
import { FakeFileTransfer, FakePhotoStorage, FakeTemporaryFiles } from './files';
import { FakeImageProcessor, FakePhotoPicker, FakePhotoRedactor } from './images';
import { type FakePlatform, FakeReminderScheduler } from './reminderScheduler';
import { FakeTextRecognizer } from './textRecognizer';

export interface FakeServices extends Services {
  databaseFile: FakeDatabaseFile;
  temporaryFiles: FakeTemporaryFiles;
  textRecognizer: FakeTextRecognizer;
  reminderScheduler: FakeReminderScheduler;
  photoStorage: FakePhotoStorage;
  imageProcessor: FakeImageProcessor;
  photoRedactor: FakePhotoRedactor;
  photoPicker: FakePhotoPicker;
  fileTransfer: FakeFileTransfer;
  clock: FakeClock;
  errorLog: FakeErrorLog;
}

export type FakeServiceOverrides = Partial<FakeServices> & { platform?: FakePlatform };

/** One freshly installed phone. Opening the app again with the same services is a restart. */
export function createFakeServices({ platform, ...overrides }: FakeServiceOverrides = {}): FakeServices {
  const {
    clock = new FakeClock(),
    databaseFile = new FakeDatabaseFile(),
    temporaryFiles = new FakeTemporaryFiles(),
  } = overrides;
  let idCount = 0;

  return {
    databaseFile,
    temporaryFiles,
    clock,
    openDatabase: () => databaseFile.openConnection(),
    textRecognizer: new FakeTextRecognizer(),
    reminderScheduler: new FakeReminderScheduler(clock, platform),
    photoStorage: new FakePhotoStorage(temporaryFiles),
    imageProcessor: new FakeImageProcessor(temporaryFiles),
    photoRedactor: new FakePhotoRedactor(temporaryFiles),
    photoPicker: new FakePhotoPicker(temporaryFiles),
    fileTransfer: new FakeFileTransfer(temporaryFiles),
    clearTemporaryFiles: async () => temporaryFiles.uris.clear(),
    openSystemSettings() {},
    createId: () => `id-${++idCount}`,
    getDeviceLanguageCodes: () => ['en'],
    errorLog: new FakeErrorLog(),
    policyCatalog: bundledCatalog,
    TimePicker: FakeTimePicker,
    ...overrides,
  };
}
