import { networkInterfaces } from 'node:os';
import type { Language } from '@emt/domain';
import { accounts, demoPassword } from '../demo/company';
import { everyAddress, type DevSettings } from './settings';

const inEnglish: Record<Language, string> = { ar: 'Arabic', en: 'English', bn: 'Bengali', ml: 'Malayalam' };

function forRealPhones({ host, ports }: DevSettings): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(
      ({ family, internal, address }) =>
        family === 'IPv4' && !internal && [everyAddress, address].includes(host),
    )
    .map(
      ({ address }) =>
        `  The gateway is open to your network. For a phone: GATEWAY_URL=http://${address}:${ports.gateway}`,
    );
}

export const welcome = (url: string, settings: DevSettings): string =>
  [
    '',
    `  Open ${url}`,
    '',
    `  Sign in there with one click, or with one of these IDs and the password ${demoPassword}`,
    ...accounts.map(
      ({ employeeCode, role, language, name }) =>
        `    ${employeeCode}  ${role}  ${inEnglish[language].padEnd(9)}  ${name}`,
    ),
    '',
    ...forRealPhones(settings),
    '  Ctrl-C stops everything.',
  ].join('\n');
