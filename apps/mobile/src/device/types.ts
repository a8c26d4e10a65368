import type { Coordinates } from '@townlane/contract';
import type { ComponentType, PropsWithChildren } from 'react';
import type { HostInstance } from 'react-native';

import type { MapComponents } from './mapTypes';

export type Unsubscribe = () => void;

export interface KeyValueStore {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
  clearItems(): void;
}

/** The keychain or keystore. Its methods never throw; an unreadable value reads as null. */
export type SecureStore = Omit<KeyValueStore, 'clearItems'>;

export interface DeviceStorage {
  /** Settings of this installation, which outlive a sign-out. */
  preferences: KeyValueStore;
  /** These three belong to one account and are encrypted. */
  cache: KeyValueStore;
  drafts: KeyValueStore;
  messageQueue: KeyValueStore;
  secure: SecureStore;
}

export interface ConnectivityService {
  /** Calls `listener` with the current state once it is known, and on each change. */
  addListener(listener: (isOnline: boolean) => void): Unsubscribe;
}

export type PositionResult =
  { status: 'granted'; position: Coordinates } | { status: 'denied' } | { status: 'unavailable' };

export interface LocationService {
  /** Asks for permission if needed. */
  requestPosition(): Promise<PositionResult>;
  /** Never prompts; resolves to null without permission or a fix. */
  getPermittedPosition(): Promise<Coordinates | null>;
}

export type ImageSource = 'camera' | 'library';

/** `uris` are local JPEG files that fit the upload limits; a cancelled pick has none. */
type ImagePickResult = { status: 'granted'; uris: string[] } | { status: 'denied' };

export interface ImagePickerService {
  pickImages(source: ImageSource, maxCount: number): Promise<ImagePickResult>;
}

export interface FileService {
  /** The value that FormData takes for the local image at `uri`. */
  createUploadPart(uri: string): Promise<Blob>;
  /** Copies a picked image out of the purgeable cache, and returns the copy's key. */
  saveDurableImage(uri: string): Promise<string>;
  /** Store the key and not the URI: iOS moves the app's container on an update. */
  getDurableImageUri(key: string): string;
  deleteDurableImage(key: string): Promise<void>;
  /** Deletes durable images, shared files and the image cache. */
  clearAccountFiles(): Promise<void>;
}

export interface SharingService {
  shareLink(link: { title: string; url: string }): Promise<void>;
  shareJsonFile(fileName: string, json: string): Promise<void>;
}

export interface LinkService {
  /** Rejects when no app can open `url`. */
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
}

export interface HapticsService {
  playSelection(): void;
  playSuccess(): void;
}

/** VoiceOver or TalkBack. Its methods do nothing while it is off. */
export interface ScreenReaderService {
  announceText(text: string): void;
  moveFocus(element: HostInstance): void;
}

export interface CrashReporter {
  captureError(error: unknown): void;
}

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushToken {
  platform: 'ios' | 'android';
  token: string;
}

export interface PushNotification {
  /** True when the user tapped it, false when it arrived in the foreground. */
  wasOpened: boolean;
  /** The server's payload, not yet validated. */
  data: unknown;
}

export interface PushService {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Calls `onToken` with the device's token, and again whenever the platform replaces it. */
  register(onToken: (token: PushToken) => void): Unsubscribe;
  /** Also delivers, once, the tap that launched the app. */
  onNotification(listener: (notification: PushNotification) => void): Unsubscribe;
  /** Removes the delivered notifications from the system's tray. */
  dismissNotifications(): Promise<void>;
}

/** The platform's picker. It is open while mounted. */
export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`: wall-clock text, so that no time zone can shift it. */
  value: string;
  minDate?: string;
  maxDate?: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

/** Everything that the app needs from the phone. An entry point passes it to `<App>`. */
export interface DeviceServices {
  apiUrl: string;
  appVersion: string;
  storage: DeviceStorage;
  connectivity: ConnectivityService;
  location: LocationService;
  imagePicker: ImagePickerService;
  files: FileService;
  sharing: SharingService;
  links: LinkService;
  haptics: HapticsService;
  screenReader: ScreenReaderService;
  crashReporter: CrashReporter;
  push: PushService;
  generateUuid(): string;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Null when the build has no map token. */
  maps: MapComponents | null;
  /** Wraps the root layout, inside the router's safe-area provider. */
  RootWrapper: ComponentType<PropsWithChildren>;
}
