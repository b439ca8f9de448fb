import { Linking } from 'react-native';

import type { Services } from '../types';
import { createPortableServices } from './createPortableServices';
import { createTextRecognizer } from './createTextRecognizer';
import { errorLog } from './errorLog';
import { fileTransfer } from './fileTransfer';
import { openDatabase } from './openDatabase';
import { photoStorage } from './photoStorage';
import { recognizeLines } from './recognizeLines';
import { createReminderScheduler } from './reminderScheduler';
import { clearTemporaryFiles } from './temporaryFiles';
import { TimePicker } from './TimePicker';

export function createDeviceServices(): Services {
  return {
    ...createPortableServices(),
    openDatabase,
    textRecognizer: createTextRecognizer(recognizeLines),
    reminderScheduler: createReminderScheduler(),
    photoStorage,
    fileTransfer,
    clearTemporaryFiles,
    openSystemSettings: () => void Linking.openSettings(),
    errorLog,
    TimePicker,
  };
}
