/** All that the services need from a phone. An entry point builds one of these and hands it in. */
import type { LocationDevice } from './location';
import type { PhotoDevice } from './photos';
import type { PushGateway } from './push';

export type Unsubscribe = () => void;
export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs a script of several statements. */
  exec(script: string): Promise<void>;
  /** Runs one statement, and gives the rows that it returns. */
  query<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
}

export type DeviceSocket = Pick<WebSocket, 'send' | 'close' | 'onmessage' | 'onclose' | 'onerror'>;

export interface SecretStore {
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface NetworkWatcher {
  watch(listener: (connected: boolean) => void): Unsubscribe;
}

export interface AppActivity {
  isInForeground(): boolean;
  onForeground(listener: () => void): Unsubscribe;
}

/** Tells a driver who is not looking at the screen how a scan went. */
export type ScanFeedback = (outcome: 'accepted' | 'refused') => void;

export interface Device {
  /** With no slash at its end. */
  apiUrl: string;
  appVersion: string;
  /** The phone's own clock, in milliseconds. It may be wrong. */
  now(): number;
  newId(): string;
  openDatabase(): Promise<SqlConnection>;
  openSettings(): Promise<void>;
  openSocket(url: string): DeviceSocket;
  secrets: SecretStore;
  network: NetworkWatcher;
  activity: AppActivity;
  feedback: ScanFeedback;
  photos: PhotoDevice;
  location: LocationDevice;
  push?: PushGateway;
}
