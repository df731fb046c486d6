import { isFrozen } from '@emt/domain';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useAccount, useClient } from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';
import { isOwn } from './task-files';

/** The app opens on Tasks. A supervisor who turns out to have no visit to make is taken on to Approvals. */
export function useFirstTab(): void {
  const { sync, tasks } = useClient();
  const navigation = useAppNavigation();
  const { role } = useAccount().employee;
  const loaded = useSyncExternalStore(sync.subscribe, () => sync.get().loaded);

  const choose = useEffectEvent(() => {
    if (role !== 'supervisor' || !navigation.isFocused()) return;
    const hasVisit = tasks.get().some((view) => isOwn(view) && !view.file.cancelled && !isFrozen(view.file));
    if (!hasVisit) navigation.navigate('Tabs', { screen: 'Approvals' });
  });
  useEffect(() => {
    if (loaded) choose();
  }, [loaded]);
}
