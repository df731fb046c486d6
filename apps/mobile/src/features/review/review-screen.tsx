import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { Review } from './review';

export function ReviewScreen({ route: { params }, navigation }: ScreenProps<'Review'>): ReactNode {
  const goOn = (taskId: string | undefined): void =>
    taskId === undefined ? navigation.goBack() : navigation.setParams({ taskId });
  return <Review taskId={params.taskId} onNext={params.inQueue ? goOn : undefined} />;
}
