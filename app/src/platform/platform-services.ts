import type { Coordinates } from '@airport/domain/geography';
import type { SQLiteDatabase } from 'expo-sqlite';

export interface SqliteService {
  /** Opens the app's database. Drizzle and the migrator call only `prepareSync` and `execSync` on it. */
  openDatabase(): SQLiteDatabase;
  /** Overwrites the safety copy with the current contents. Called before a migration or a restore. */
  copyDatabase(): void;
}

export interface SharedFile {
  fileName: string;
  mimeType: 'text/plain' | 'text/calendar' | 'application/json';
  contents: string;
}

export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface SharingService {
  shareText(text: string): Promise<void>;
  /** Writes the file and opens the share sheet. The promise may never settle after the sheet opens. */
  shareFile(file: SharedFile): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  copyText(text: string): Promise<void>;
}

export interface ConfirmationRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface DialogService {
  /** Resolves to false when the user cancels or dismisses the dialog. */
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
  showAlert(title: string, message?: string): void;
}

export interface LinkService {
  /** Opens an http(s), tel: or maps URL outside the app. Rejects when no app can handle it. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export interface ConnectivityService {
  /** Calls `listener` with the current state and on every change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface DeviceLocale {
  timeZone: string;
  uses24hClock: boolean;
  usesMetricUnits: boolean;
  currencyCode: string | null;
  decimalSeparator: '.' | ',';
}

export interface LocaleService {
  /** Reads the device's current settings, which can change while the app runs. */
  getDeviceLocale(): DeviceLocale;
}

/** `undetermined` means that the system prompt can be shown; after `denied` only the system settings can grant it. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export interface PermissionService {
  /** Never prompts. */
  getPermission(): Promise<PermissionStatus>;
  /** Resolves to whether the user granted it. */
  requestPermission(): Promise<boolean>;
}

export interface LocationService extends PermissionService {
  /** Rejects when location services are off or there is no fix. */
  getCoordinates(): Promise<Coordinates>;
}

export interface Reminder {
  id: string;
  title: string;
  body: string;
  triggerAtMs: number;
  /** The flight that a tap opens. */
  flightId: string;
}

export interface NotificationService extends PermissionService {
  /** Needs the permission and a connection. */
  getPushToken(): Promise<string>;
  /** Returns the unsubscribe function, like `subscribeToTaps`. */
  subscribeToPushTokenChanges(listener: () => void): () => void;
  /** Makes `reminders` the only notifications that are scheduled on the phone. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
  /** Reports each tap on a notification once, including the tap that launched the app. */
  subscribeToTaps(listener: (flightId: string) => void): () => void;
}

export interface AdConsentService {
  /** Whether the user's region requires a way to change the ad consent. */
  arePrivacyOptionsRequired(): Promise<boolean>;
  showPrivacyOptions(): Promise<void>;
}

export interface PlatformServices {
  sqlite: SqliteService;
  sharing: SharingService;
  dialogs: DialogService;
  links: LinkService;
  connectivity: ConnectivityService;
  locale: LocaleService;
  location: LocationService;
  notifications: NotificationService;
  adConsent: AdConsentService;
}
