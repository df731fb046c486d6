import { accounts, demoPassword } from '../demo/company';

const languageNames = new Intl.DisplayNames('en', { type: 'language' });

export const welcome = (url: string): string =>
  [
    '',
    `  Open ${url}`,
    '',
    `  Sign in there with one click, or with one of these IDs and the password ${demoPassword}`,
    ...accounts.map(
      ({ employeeCode, role, language, name }) =>
        `    ${employeeCode}  ${role}  ${(languageNames.of(language) ?? '').padEnd(9)}  ${name}`,
    ),
    '',
    '  Ctrl-C stops everything.',
  ].join('\n');
