import type { TaskView } from '@emt/client';
import { languages, type Language } from '@emt/domain';
import { languageNames } from '@emt/i18n';
import { useState, type ReactNode } from 'react';
import { Button, Dialog, Text } from '../../design';
import { useLanguage, usePdf } from '../../hooks';

/** Asks for the language, since the report is often for someone who reads another. */
export function ReportPdfButton({ file, sync }: Pick<TaskView, 'file' | 'sync'>): ReactNode {
  const { t } = useLanguage();
  const pdf = usePdf();
  const [asking, setAsking] = useState(false);

  function open(language: Language): Promise<boolean> {
    setAsking(false);
    return pdf.open({ kind: 'report', taskId: file.id }, file.id, language);
  }

  return (
    <>
      <Button icon="file-text" label={t('preview.pdf')} busy={pdf.busy} onPress={() => setAsking(true)} />
      {asking && (
        <Dialog title={t('preview.pdfLanguage')} onClose={() => setAsking(false)}>
          {sync !== 'sent' && <Text color="quiet">{t('preview.pdfBehind')}</Text>}
          {languages.map((language) => (
            <Button key={language} label={languageNames[language]} onPress={() => open(language)} />
          ))}
          <Button kind="plain" label={t('common.cancel')} onPress={() => setAsking(false)} />
        </Dialog>
      )}
    </>
  );
}
