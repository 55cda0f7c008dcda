import type {AxiosRequestConfig} from 'axios';
import type {ComponentType, Ref} from 'react';
import type {PushPayload, SocketServerMessage} from '../api/schema';

export type Coordinates = {lat: number; lng: number};

export interface TokenStore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export interface KeyValueCache {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface Connectivity {
  /** Calls `listener` with the current state and on every change. Returns an unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface DeviceLanguage {
  /** Returns BCP 47 tags in the user's order of preference. */
  getLanguageTags(): readonly string[];
}

export type LocationPermission = 'granted' | 'denied' | 'undetermined';

export type PositionResult =
  {status: 'found'; coordinates: Coordinates} | {status: 'denied' | 'unavailable'};

export interface LocationService {
  /** Never prompts. */
  getPermission(): Promise<LocationPermission>;
  /** Prompts for permission when it is undetermined. */
  getCurrentPosition(): Promise<PositionResult>;
}

/** After `copied` no sheet was shown, so the caller tells the user. */
export type ShareResult = 'shared' | 'dismissed' | 'copied';

export interface Sharing {
  shareLink(link: {title: string; url: string}): Promise<ShareResult>;
}

/** A pin at the coordinates, or with `query` a search near them. */
export type MapTarget = Coordinates & {label: string; query?: string};

/** Each method rejects when the device has no app for the link. */
export interface Links {
  openUrl(url: string): Promise<void>;
  openMap(target: MapTarget): Promise<void>;
  downloadUrl(url: string): Promise<void>;
}

/** A request body in the platform's own form. Pass it as the `file` of an API request. */
export type PickedFile = {
  name: string;
  byteCount?: number;
  contentType: string;
  body: unknown;
};

export type PickedPhoto = PickedFile & {previewUri: string};

export interface PhotoPicker {
  /** Resolves to null when the user cancels. */
  pickPhoto(): Promise<PickedPhoto | null>;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickCalendar(): Promise<PickedFile | null>;
}

export type DateFieldMode = 'date' | 'time' | 'datetime';

export type DateFieldProps = {
  label: string;
  mode: DateFieldMode;
  /** `YYYY-MM-DD`, `HH:MM` or `YYYY-MM-DDTHH:MM` according to `mode`; empty when unset. */
  value: string;
  onChange: (value: string) => void;
  /** `YYYY-MM-DD`. It guides the picker; the form still validates the value. */
  minimumDate?: string;
  isClearable?: boolean;
  hint?: string;
  error?: string;
  ref?: Ref<{focus: () => void}>;
};

export type Unsubscribe = () => void;

/** The server's WebSocket, which carries pushes and live updates. */
export interface ServerSocket {
  /** Stays connected, as a guest when `token` is null, until the returned function is called. */
  connect(token: string | null, onTokenRejected: () => void): Unsubscribe;
  /** Requests `event_updated` messages for the event, also on later connections. */
  watchEvent(eventId: string): Unsubscribe;
  /** Each connection starts with `ready`. Messages sent before it are not repeated. */
  onMessage(listener: (message: SocketServerMessage) => void): Unsubscribe;
}

export interface PushGateway {
  getToken(): Promise<string>;
  onMessage(listener: (payload: PushPayload) => void): Unsubscribe;
  /** Reports each tapped notification, including the one that launched the app. */
  onOpen(listener: (payload: PushPayload) => void): Unsubscribe;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined' | 'unsupported';

/** The system's notifications. */
export interface Notifier {
  /** Never prompts. */
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  showNotification(payload: PushPayload): Promise<void>;
  clearNotifications(): Promise<void>;
  onOpen: PushGateway['onOpen'];
  /** Absent in a browser, where a page cannot open the settings. */
  openSettings?: () => Promise<void>;
}

export interface BackgroundFetch {
  /** Runs `task` whenever the system allows it, also while the app is closed. */
  scheduleTask(task: () => Promise<void>): void;
}

/** All that differs between phone, web and tests. Only an entry point constructs it. */
export interface Services {
  /** The server's origin, without a trailing slash. */
  serverUrl: string;
  httpAdapter: AxiosRequestConfig['adapter'];
  tokenStore: TokenStore;
  cache: KeyValueCache;
  connectivity: Connectivity;
  deviceLanguage: DeviceLanguage;
  location: LocationService;
  sharing: Sharing;
  links: Links;
  photoPicker: PhotoPicker;
  filePicker: FilePicker;
  socket: ServerSocket;
  pushGateway: PushGateway;
  notifier: Notifier;
  DateField: ComponentType<DateFieldProps>;
  /** Makes a browser ask before it closes the page. Returns the function that undoes this. */
  preventUnload?: () => () => void;
}
