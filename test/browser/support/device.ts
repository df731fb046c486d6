import type { Language, Point } from '@emt/domain';
import { createTranslator } from '@emt/i18n';
import type { Browser } from '@playwright/test';
import { site } from '../../support/company';
import { cameraOf, installCamera } from './camera';

export const sizes = { small: { width: 360, height: 640 }, wide: { width: 1280, height: 800 } };

type Position = Point & { accuracyM?: number };

export interface DeviceOptions {
  size?: { width: number; height: number };
  /** The browser's language, and the one in which texts are looked for. */
  language?: Language;
  colorScheme?: 'light' | 'dark';
  /** At the site of `createTeam` unless given. Null gives no fix. */
  position?: Position | null;
  /** Those left out are denied. */
  permissions?: ('geolocation' | 'camera' | 'notifications')[];
}

const geolocationOf = (position: Position | null) =>
  position && { latitude: position.lat, longitude: position.lng, accuracy: position.accuracyM ?? 8 };

const staysHere = ({ hostname }: URL) => ['', '127.0.0.1', 'localhost'].includes(hostname);

/** Caching the whole app is a fifth of a short test's work, so it waits until a test asks for it. */
function holdServiceWorker() {
  if (!('serviceWorker' in navigator)) return;
  const register = navigator.serviceWorker.register.bind(navigator.serviceWorker);
  const wanted = new Promise((resolve) => addEventListener('test:install', resolve));
  navigator.serviceWorker.register = (...args) => wanted.then(() => register(...args));
}

/** A browser with storage of its own, which the gateway takes for one more device. */
export async function openDevice(
  browser: Pick<Browser, 'newContext'>,
  url: string,
  {
    size = sizes.small,
    language = 'en',
    colorScheme = 'light',
    position = site,
    permissions = ['geolocation', 'camera'],
  }: DeviceOptions = {},
) {
  const context = await browser.newContext({
    viewport: size,
    locale: language,
    timezoneId: 'Asia/Riyadh',
    colorScheme,
    reducedMotion: 'reduce',
    permissions,
  });
  /** Page errors, and requests to anywhere but loopback. Any left here at the end fail the test. */
  const faults: string[] = [];
  context.on('weberror', (event) => faults.push(event.error().stack || event.error().message));
  context.on('request', (request) => {
    if (!staysHere(new URL(request.url()))) faults.push(`A request left loopback: ${request.url()}`);
  });
  await installCamera(context);
  await context.addInitScript(holdServiceWorker);
  const page = await context.newPage();
  const moveTo = (to: Position | null) => context.setGeolocation(geolocationOf(to));
  await moveTo(position);
  await page.goto(url);

  /** Resolves once the app's code is kept, so that a reload works with no network. */
  async function installed() {
    await page.evaluate(() => dispatchEvent(new Event('test:install')));
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  }

  return {
    context,
    page,
    faults,
    language,
    t: createTranslator(language),
    camera: cameraOf(page),
    moveTo,
    goOffline: () => installed().then(() => context.setOffline(true)),
    goOnline: () => context.setOffline(false),
    installed,
  };
}

export type Device = Awaited<ReturnType<typeof openDevice>>;
