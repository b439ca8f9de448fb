import type { ComponentType } from 'react';

import type { OcrLine, Region } from '@/lib/parsing/types';
import type { PolicyCatalog } from '@/lib/policies/types';

export type SqlValue = string | number | null;

/** The subset of expo-sqlite's database that the app uses. */
export interface SqlDatabase {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, parameters: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

export interface TextRecognizer {
  /** The text of the image, one printed row per line. */
  recognize(uri: string): Promise<string>;
  recognizeLines(uri: string): Promise<OcrLine[]>;
}

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface ReminderRequest {
  /** Scheduling an identifier again replaces the pending notification. */
  identifier: string;
  /** Null for the notification that asks the user to open the app. */
  receiptId: string | null;
  offsetDays: number;
  /** Milliseconds since the epoch. */
  fireAt: number;
  text: string;
}

export interface ReminderScheduler {
  /** How many notifications the app may keep pending on this OS. */
  pendingLimit: number;
  /** Returns the OS notification id, or null without permission. */
  schedule(request: ReminderRequest): Promise<string | null>;
  cancel(osNotificationId: string): Promise<void>;
  /** Cancels the receipt's pending notifications and dismisses its delivered ones. */
  cancelAllFor(receiptId: string): Promise<void>;
  /** Cancels every pending notification and dismisses every delivered one. */
  cancelAll(): Promise<void>;
  listPendingIds(): Promise<string[]>;
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Reports each tapped notification once, including the one that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (receiptId: string | null) => void): () => void;
}

export interface PhotoStorage {
  /** Copies a temporary file into permanent storage. The temporary file remains. */
  storePhoto(temporaryUri: string, fileName: string): Promise<void>;
  /** Null if the file is missing. */
  getPhotoUri(fileName: string): Promise<string | null>;
  /** A missing file is not an error. */
  deletePhoto(fileName: string): Promise<void>;
  listFileNames(): Promise<string[]>;
}

export interface ImageFile {
  uri: string;
  width: number;
  height: number;
}

export interface ImageProcessor {
  /** A full-resolution JPEG with the orientation applied and no EXIF. Rejects for an unreadable image. */
  createUprightJpeg(uri: string): Promise<ImageFile>;
  /** A JPEG without EXIF whose longer edge is at most `maxEdgePixels`. Never upscales. */
  compressImage(image: ImageFile, maxEdgePixels: number): Promise<ImageFile>;
}

export interface PhotoRedactor {
  /** Mounted once at the root; draws the image that `paintOver` captures. */
  Host: ComponentType;
  /** A copy of `image` with opaque rectangles over `regions`, which are in the pixels of `image`. */
  paintOver(image: ImageFile, regions: Region[]): Promise<ImageFile>;
}

export type PickedPhoto = { kind: 'picked'; uri: string } | { kind: 'cancelled' } | { kind: 'denied' };

export interface PhotoPicker {
  pickPhoto(): Promise<PickedPhoto>;
  /** The URI of a photo that was picked while Android had destroyed the activity, or null. */
  recoverPendingPhoto(): Promise<string | null>;
}

export interface PickedFile {
  byteCount: number;
  readText(): Promise<string>;
}

export interface FileTransfer {
  /** Offers a JSON file through the share sheet. */
  shareFile(fileName: string, text: string): Promise<void>;
  /** Null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface Clock {
  /** Milliseconds since the epoch. */
  getTime(): number;
  /** The current IANA time zone. */
  getTimeZone(): string;
}

export interface ErrorLog {
  /** Keeps `operation` and the error's type on the device. Error messages can quote receipt text and are not kept. */
  recordError(operation: string, error: unknown): void;
  clear(): void;
}

export interface TimePickerProps {
  /** `HH:mm`, 24-hour. */
  value: string;
  locale: string;
  colorScheme: 'light' | 'dark';
  accessibilityLabel: string;
  onChange(value: string): void;
}

/** Everything that differs between a phone, the browser preview and a test. */
export interface Services {
  openDatabase(): Promise<SqlDatabase>;
  textRecognizer: TextRecognizer;
  reminderScheduler: ReminderScheduler;
  photoStorage: PhotoStorage;
  imageProcessor: ImageProcessor;
  photoRedactor: PhotoRedactor;
  photoPicker: PhotoPicker;
  fileTransfer: FileTransfer;
  /** Deletes every temporary file: camera, picker and manipulator copies, captures, imports and exports. */
  clearTemporaryFiles(): Promise<void>;
  /** Opens the app's page in the OS settings, where permissions are changed. */
  openSystemSettings(): void;
  clock: Clock;
  createId(): string;
  /** ISO 639 codes, in the user's order of preference. */
  getDeviceLanguageCodes(): string[];
  errorLog: ErrorLog;
  policyCatalog: PolicyCatalog;
  /** An inline control that shows the time and opens the platform's picker when pressed. */
  TimePicker: ComponentType<TimePickerProps>;
}
