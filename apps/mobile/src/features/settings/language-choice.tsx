import { languages } from '@emt/domain';
import { languageNames } from '@emt/i18n';
import type { ReactNode } from 'react';
import { Choice } from '../../design';
import { useClient, useCommand, useLanguage } from '../../hooks';

const options = languages.map((value) => ({ value, label: languageNames[value] }));

export function LanguageChoice(): ReactNode {
  const client = useClient();
  const { t, language } = useLanguage();
  const { run } = useCommand();
  return (
    <Choice
      label={t('settings.language')}
      labelHidden
      options={options}
      value={language}
      onChange={(chosen) => run(() => client.setLanguage(chosen))}
    />
  );
}
