import type { Language } from '@emt/domain';
import { createTranslator, type Translate } from '@emt/i18n';
import type { FrameLocator, Locator, Page } from '@playwright/test';

export interface Phone {
  /** The phone with the bar above it. */
  section: Locator;
  bezel: Locator;
  app: FrameLocator;
  language: Language;
  t: Translate;
  /** Presses the row or button that has this in its name. Of several it takes the last, which is the big one. */
  tap: (name: string) => Promise<void>;
  openTab: (name: string) => Promise<void>;
}

/** One of the dev page's phones, as someone who reads `language` uses it. */
export function phoneIn(page: Page, name: 'Technician' | 'Supervisor', language: Language = 'en'): Phone {
  const section = page.getByRole('region', { name, exact: true });
  const app = section.frameLocator('iframe');
  return {
    section,
    bezel: section.locator('.bezel'),
    app,
    language,
    t: createTranslator(language),
    tap: (name) => app.getByRole('button', { name }).last().click(),
    openTab: (name) => app.getByRole('tab', { name }).click(),
  };
}
