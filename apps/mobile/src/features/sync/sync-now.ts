import type { Action } from '../../design';
import { useAccount, useClient, useCommand, useLanguage } from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';

/** "Sync now", for a button or a pulled list. An expired session cannot sync, so it leads to the sign-in. */
export function useSyncNow(): Required<Action> {
  const client = useClient();
  const { t } = useLanguage();
  const navigation = useAppNavigation();
  const expired = useAccount().state === 'expired';
  const { run, busy } = useCommand();
  return {
    label: t('sync.now'),
    icon: 'refresh-cw',
    busy,
    onPress: () => (expired ? navigation.navigate('SignIn') : run(client.syncNow)),
  };
}
