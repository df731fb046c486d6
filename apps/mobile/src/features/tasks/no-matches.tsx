import type { ReactNode } from 'react';
import { EmptyState } from '../../design';
import { useLanguage } from '../../hooks';

export function NoMatches(): ReactNode {
  const { t } = useLanguage();
  return <EmptyState icon="search" tone="quiet" title={t('search.none')} detail={t('search.noneDetail')} />;
}
