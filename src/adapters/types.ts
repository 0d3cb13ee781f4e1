import type { ComponentType, ReactNode } from 'react';

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface TokenStorage {
  readTokens: () => Promise<Tokens | null>;
  writeTokens: (tokens: Tokens) => Promise<void>;
  deleteTokens: () => Promise<void>;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface PinMapProps {
  /** The initial centre, used while `pin` is null. */
  center: Coordinates;
  pin: Coordinates | null;
  /** Receives the tapped position. The map is read-only without it. */
  onPinChange?: (pin: Coordinates) => void;
  accessibilityLabel: string;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  /** The IANA time zone in which `value` is shown and edited. */
  timeZone: string;
  minimumDate?: Date;
  maximumDate?: Date;
  accessibilityLabel: string;
  onChange: (value: Date) => void;
  /** Called when a dialog closes, after `onChange` if the user confirmed. */
  onClose: () => void;
}

export interface DateTimePickerAdapter {
  /** A `dialog` opens on mount and closes itself. An `inline` picker needs a container. */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<DateTimePickerProps>;
}

export interface OptionPickerProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export interface OptionPickerAdapter {
  /** An `overlay` covers its parent invisibly and opens a dialog on tap. An `inline` picker needs a container. */
  presentation: 'overlay' | 'inline';
  Picker: <Value extends string>(props: OptionPickerProps<Value>) => ReactNode;
}

export interface LocalFile {
  uri: string;
  name: string;
  type: string;
}

/** Photos of unsaved items. They are addressed by name, because iOS moves the directory on updates. */
export interface DraftPhotoStorage {
  /** Takes over the temporary file at `uri`, which the system could delete at any time. */
  savePhoto: (uri: string, fileName: string) => Promise<void>;
  getPhotoUri: (fileName: string) => string;
  deletePhoto: (fileName: string) => void;
  deleteAllPhotos: () => void;
}

export type PhotoSource = 'camera' | 'gallery';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';
export type NotificationData = Record<string, unknown>;

export interface PushToken {
  token: string;
  platform: 'ios' | 'android';
}

export interface Reminder {
  /** Scheduling the same `id` again replaces the earlier reminder. */
  id: string;
  title: string;
  body: string;
  date: Date;
  data: NotificationData;
}

export interface NotificationsAdapter {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Resolves to null when the platform issues no token. */
  getPushToken: () => Promise<PushToken | null>;
  scheduleReminder: (reminder: Reminder) => Promise<void>;
  cancelReminder: (id: string) => Promise<void>;
  /** Removes scheduled and delivered notifications. */
  clearNotifications: () => Promise<void>;
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps: (listener: (data: NotificationData) => void) => () => void;
}

export interface CalendarEvent {
  title: string;
  location: string;
  notes: string;
  startDate: Date;
  endDate: Date;
}

export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

/** The device capabilities that a browser lacks. Each entry point supplies its own set. */
export interface Adapters {
  tokenStorage: TokenStorage;
  /** Null when maps are unavailable: on Android, in a build without a Google Maps key. */
  PinMap: ComponentType<PinMapProps> | null;
  dateTimePicker: DateTimePickerAdapter;
  optionPicker: OptionPickerAdapter;
  appendFilePart: (form: FormData, fieldName: string, file: LocalFile) => Promise<void>;
  draftPhotos: DraftPhotoStorage;
  /** Resolves to true if the permission is granted. */
  requestPhotoPermission: (source: PhotoSource) => Promise<boolean>;
  notifications: NotificationsAdapter;
  /** Opens the system's event form, prefilled with `event`. */
  addCalendarEvent: (event: CalendarEvent) => Promise<void>;
  shareFile: (file: TextFile) => Promise<void>;
  /** Deletes the files that `shareFile` wrote, and the downloaded photos. */
  deleteCachedFiles: () => Promise<void>;
  /** Reports the type and stack of `error`, never its message. */
  reportError: (error: unknown) => void;
}
