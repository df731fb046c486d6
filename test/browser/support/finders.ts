import type { MessageKey } from '@emt/i18n';
import type { Page } from '@playwright/test';
import type { Device } from './device';

type Values = Record<string, string | number>;

/** Finds what is on screen by its role and its text in the catalogue, so a test reads alike in every language. */
export function findersOf({ page, t }: Pick<Device, 'page' | 't'>) {
  const say = t as (key: MessageKey, values?: Values) => string;
  const byRole = (role: Parameters<Page['getByRole']>[0]) => (key: MessageKey, values?: Values) =>
    page.getByRole(role, { name: say(key, values), exact: true });
  return {
    button: byRole('button'),
    heading: byRole('heading'),
    radio: byRole('radio'),
    field: byRole('textbox'),
    /** Buttons and rows by something that the catalogue does not hold, such as a client's name. */
    named: (name: string) => page.getByRole('button', { name }),
    /** A tab's name may end with a count. */
    tab: (key: MessageKey) => page.getByRole('tab', { name: say(key) }),
    /** Screens further down the stack stay in the page, hidden. */
    text: (key: MessageKey, values?: Values) => page.getByText(say(key, values)).filter({ visible: true }),
  };
}
