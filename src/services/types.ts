import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

export type SqlValue = string | number | null;

/** One SQLite connection with FTS5. Statements run in call order. */
export interface DatabaseDriver {
  /** Runs one statement and returns its rows as arrays of column values. */
  query(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  /** Runs several statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
}

/** Keys contain only letters, digits, ".", "-" and "_". */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type ContactsPermission = 'undetermined' | 'granted' | 'limited' | 'denied';

export interface DeviceContact {
  emails: string[];
  photoUri: string | null;
}

export interface ContactsService {
  getPermission(): Promise<ContactsPermission>;
  requestPermission(): Promise<ContactsPermission>;
  /** Returns fewer than `limit` contacts on the last page. */
  listContacts(offset: number, limit: number): Promise<DeviceContact[]>;
  /** Deletes the copies of photos that `listContacts` wrote. */
  deletePhotoFiles(): Promise<void>;
}

export interface TransferOptions {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(transferredBytes: number): void;
}

export interface HttpResult {
  status: number;
  body: string;
}

/**
 * Files in the app's container. A `path` is relative, because the container moves on update.
 * Paths under "cache/" may be evicted by the system. Writes create parent directories.
 */
export interface FileService {
  getUri(path: string): string;
  /** Returns null if the file does not exist. */
  getSize(path: string): Promise<number | null>;
  importFile(sourceUri: string, path: string): Promise<void>;
  writeBase64(path: string, contentBase64: string): Promise<void>;
  /** Returns the content of a bundled asset, given the value of its import. */
  readAssetBase64(assetModule: number): Promise<string>;
  /** Removes a file or a directory tree, if it exists. */
  remove(path: string): Promise<void>;
  /** Stores a 2xx response at `path` and returns an empty body; returns any other response. */
  download(path: string, options: TransferOptions): Promise<HttpResult>;
  /** POSTs a multipart form with text `fields` and one part per entry of `files`. */
  upload(
    form: { fields: Record<string, string>; files: { fieldName: string; path: string }[] },
    options: TransferOptions,
  ): Promise<HttpResult>;
}

export interface PickedImage {
  uri: string;
  filename: string | null;
  mimeType: string | null;
  width: number;
  height: number;
}

export interface ImageService {
  /** Returns an empty array if the user cancels. */
  pickImages(): Promise<PickedImage[]>;
  /** Lets the user choose one photo and crop it to a square. */
  pickSquareImage(): Promise<PickedImage | null>;
  /** Re-encodes without metadata, never enlarging, and returns a temporary file's URI. */
  encodeImage(
    uri: string,
    options: { format: 'jpeg' | 'png'; quality: number; maxDimension?: number },
  ): Promise<string>;
}

export interface SystemService {
  shareFile(uri: string, mimeType: string): Promise<void>;
  copyText(text: string): Promise<void>;
  openInBrowser(url: string, colors: { toolbar: string; controls: string }): Promise<void>;
  openExternalUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  playHaptic(kind: 'selection' | 'impact' | 'success' | 'warning'): void;
  /** Runs `operation`, for which iOS keeps the app running about 30 s after the user leaves it. */
  delaySuspension(operation: () => Promise<void>): Promise<void>;
}

export interface OAuthPromptRequest {
  authorizationEndpoint: string;
  clientId: string;
  redirectUri: string;
  scopes: string[];
  extraParameters: Record<string, string>;
}

export interface OAuthPrompt {
  /** Runs the authorization code flow with PKCE. Returns null if the user cancels. */
  authorize(request: OAuthPromptRequest): Promise<{ code: string; codeVerifier: string } | null>;
}

/** A boolean condition of the device that changes over time. */
export interface ObservableFlag {
  getValue(): boolean;
  subscribe(listener: (value: boolean) => void): Unsubscribe;
}

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
  /** Calls `callback` once after `delayMs` and returns a function that cancels it. */
  schedule(callback: () => void, delayMs: number): Unsubscribe;
}

export interface HtmlViewProps {
  /** A complete document whose content security policy blocks its own scripts. */
  html: string;
  /** The app's script. It runs after load and reports through `window.postToApp(string)`. */
  injectedScript: string;
  height: number;
  onMessage(data: string): void;
  onLinkPress(url: string): void;
}

export interface DocumentViewProps {
  uri: string;
}

/** Everything that the app needs from the device. Each entry point builds one. */
export interface Services {
  gatewayUrl: string;
  fetch: typeof globalThis.fetch;
  createWebSocket(url: string): WebSocket;
  database: DatabaseDriver;
  credentials: KeyValueStore;
  storage: KeyValueStore;
  contacts: ContactsService;
  files: FileService;
  images: ImageService;
  system: SystemService;
  oauth: OAuthPrompt;
  isOnline: ObservableFlag;
  isForeground: ObservableFlag;
  clock: Clock;
  createUuid(): string;
  HtmlView: ComponentType<HtmlViewProps>;
  /** Previews a PDF. Null where the platform has no viewer. */
  DocumentView: ComponentType<DocumentViewProps> | null;
}
