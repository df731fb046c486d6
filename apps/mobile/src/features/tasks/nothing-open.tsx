import type { ReactNode } from 'react';
import { BlankScreen, EmptyState } from '../../design';
import { useLanguage } from '../../hooks';

/** The pane beside a list, before a task is chosen. */
export function NothingOpen(): ReactNode {
  const { t } = useLanguage();
  return (
    <BlankScreen>
      <EmptyState icon="file-text" tone="quiet" title={t('tasks.choose')} />
    </BlankScreen>
  );
}
