import type { Capture, MediaSource } from '@emt/client';
import type { Fix, Language, MediaKind, Point } from '@emt/domain';
import type { ComponentType, Ref } from 'react';

// What the screens need from the device. Entry points hand it in. Views fill their parent and hold no text of
// their own: the screens lay out every control and message.

/** `blocked` means that only the system's settings can change the answer. */
export type Permission = 'granted' | 'denied' | 'blocked';

export interface Locator {
  requestPermission: () => Promise<Permission>;
  /** A fresh fix, never a cached one. Null when none comes within 10 s. */
  sample: () => Promise<Fix | null>;
}

export interface ScannerProps {
  torch: boolean;
  /** Fires again and again while a code is in view. */
  onCode: (code: string) => void;
  onError: () => void;
}

/** Photos come upright and at most 1600 px long; videos are MP4. */
export interface ViewfinderControls {
  takePhoto: () => Promise<Capture>;
  /** Resolves when `stop` is called, or by itself after 60 s. */
  record: () => Promise<Capture>;
  stop: () => void;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderControls>;
  kind: MediaKind;
  onReady: () => void;
  onError: () => void;
}

export interface Camera {
  requestPermission: () => Promise<Permission>;
  Scanner: ComponentType<ScannerProps>;
  /** A phone opens its own camera app, which gives null on cancel. A browser shows the live picture. */
  capture:
    { launch: (kind: MediaKind) => Promise<Capture | null> } | { Viewfinder: ComponentType<ViewfinderProps> };
}

export interface MediaViewProps {
  source: MediaSource;
  /** For screen readers. */
  label: string;
  onError: () => void;
}

export interface MediaViews {
  /** A photo, or a video's first frame. */
  Still: ComponentType<MediaViewProps & { kind: MediaKind; fit: 'cover' | 'contain' }>;
  Player: ComponentType<MediaViewProps>;
}

export interface MapMarker extends Point {
  id: string;
  shape: 'pin' | 'cluster' | 'self';
  /** Drawn inside the marker: a cluster's count. */
  text: string;
  /** For screen readers. */
  label: string;
  color: string;
  onPress?: () => void;
}

/** What a map shows around its centre, in degrees, and its web-map zoom level. */
export interface MapRegion extends Point {
  latSpan: number;
  lngSpan: number;
  zoom: number;
}

export interface MapProps {
  markers: readonly MapMarker[];
  /** The map moves to show these whenever the array's identity changes. */
  focus: readonly Point[];
  /** Fires when the map comes to rest. The screen then picks and clusters the markers. */
  onMoved: (region: MapRegion) => void;
  tiles: { url: string; attribution: string };
  dark: boolean;
}

export interface Platform {
  kind: 'phone' | 'browser';
  /** The device's own language, if it is one of the four. */
  language: () => Language | null;
  /** The family that covers all four scripts, at weights 400 and 600. Undefined leaves it to the system's faces. */
  fontFamily: string | undefined;
  locator: Locator;
  camera: Camera;
  media: MediaViews;
  /** Null in a phone build with no Maps key. */
  Map: ComponentType<MapProps> | null;
  openUrl: (url: string) => Promise<void>;
  /** Null in a browser, where the screen explains the site's settings instead. */
  openSettings: (() => Promise<void>) | null;
  sharePdf: (bytes: Uint8Array<ArrayBuffer>, fileName: string) => Promise<void>;
  vibrate: (outcome: 'success' | 'failure') => void;
  /** Tells the document or the system which language the app now speaks. */
  announceLanguage: (language: Language) => void;
  /** Asks, once someone has signed in, to show notifications. */
  requestNotifications: (language: Language) => Promise<void>;
  /** Also fires for the notification that launched the app. Returns the function that unsubscribes. */
  onNotificationOpened: (open: (taskId: string) => void) => () => void;
}
