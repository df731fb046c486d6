import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const commands = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome.exe'];

const unwantedFeatures = [
  // Every window would start two more pages for its address bar, at about a second of CPU.
  ...['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup', 'PreloadTopChromeWebUI'],
  // This list replaces Playwright's own, so it repeats those that use the network or upset automation.
  ...['MediaRouter', 'OptimizationHints', 'NetworkTimeServiceQuerying', 'AimEnabled', 'PreconnectToSearch'],
  ...['PaintHolding', 'AvoidUnnecessaryBeforeUnloadCheckSync', 'DestroyProfileOnBrowserClose'],
];

function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '', LOCALAPPDATA, PROGRAMFILES } = process.env;
  if (CHROMIUM_PATH) return CHROMIUM_PATH;
  const found = [
    ...PATH.split(delimiter).flatMap((folder) => commands.map((command) => join(folder, command))),
    ...['Chromium', 'Google Chrome'].map((name) => `/Applications/${name}.app/Contents/MacOS/${name}`),
    ...[LOCALAPPDATA, PROGRAMFILES].flatMap((folder) =>
      folder ? ['Chromium', 'Google/Chrome'].map((name) => join(folder, name, 'Application/chrome.exe')) : [],
    ),
  ].find((path) => existsSync(path));
  if (!found) throw new Error('No Chromium was found. Install Chromium or Chrome, or set CHROMIUM_PATH.');
  return found;
}

/** Starts the system's Chromium so that it can reach nothing but loopback. */
export const chromiumOptions = (): LaunchOptions => ({
  executablePath: findChromium(),
  args: [
    '--disable-background-networking',
    `--disable-features=${unwantedFeatures.join()}`,
    '--no-proxy-server',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
  ],
});
