/** What the app needs from the device. The entry point passes an implementation to <App>. */

import type { SignInProvider } from '@core/api/generated';
import type { KeyValueStorage } from '@core/storage';
import type { View } from 'react-native';

export type MimeType = 'application/pdf' | 'image/jpeg' | 'image/png' | 'text/csv';

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: MimeType;
}

export interface PickedFile extends LocalFile {
  byteCount: number;
}

/** A page of HTML, with its size in points. */
export interface PrintJob {
  html: string;
  width: number;
  height: number;
}

export interface ProviderCredential {
  token: string;
  nonce: string;
  name?: string;
}

type SqlParameters = (string | number | null)[];

/** The part of expo-sqlite's database that the app uses. */
export interface SqlDatabase {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlParameters): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlParameters): Promise<Row[]>;
}

export interface SystemServices {
  secureStorage: Omit<KeyValueStorage, 'getAllKeys'>;
  storage: KeyValueStorage;
  openDatabase(): Promise<SqlDatabase>;
  /** Deletes the app's copies of exported and picked files. */
  deleteCachedFiles(): void;
  generateId(): string;
  getRegionCode(): string | null;
  getTimeZone(): string | null;
  openSettings(): Promise<void>;
  /** Calls listener with the current state, and then on each change. Returns a function that stops it. */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void;
}

/** Cancelling a system sheet resolves normally, because neither platform reliably reports it. */
export interface SharingServices {
  copyText(text: string): Promise<void>;
  shareMessage(message: string): Promise<void>;
  shareFile(file: LocalFile): Promise<void>;
  createCsv(name: string, content: Uint8Array<ArrayBuffer>): Promise<LocalFile>;
  createPdf(name: string, job: PrintJob): Promise<LocalFile>;
  createPng(name: string, view: View): Promise<LocalFile>;
  printPage(job: PrintJob): Promise<void>;
  saveToPhotos(file: LocalFile): Promise<'saved' | 'denied'>;
}

/** Each method resolves with a function that undoes its change. */
export interface DisplayServices {
  /** Keeps the screen awake and lets it rotate. */
  startPresentation(): Promise<() => Promise<void>>;
  maximizeBrightness(): Promise<() => Promise<void>>;
}

/** A picker resolves with an empty list when it is cancelled. Photos are upright JPEG files. */
export interface PickerServices {
  pickPdf(): Promise<PickedFile[]>;
  pickPhotos(maxCount: number): Promise<PickedFile[]>;
  takePhoto(): Promise<PickedFile[] | 'denied'>;
  createFormPart(file: LocalFile): Promise<Blob>;
}

export interface SignInServices {
  canSignInWith(provider: SignInProvider): boolean;
  /** Resolves with null if the user cancels. */
  requestCredential(provider: SignInProvider): Promise<ProviderCredential | null>;
}

export type DeviceServices = SystemServices &
  SharingServices &
  DisplayServices &
  PickerServices &
  SignInServices;
