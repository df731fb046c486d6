import type { ReactNode } from 'react';
import { Strip } from '../../design';
import { describeFailure, useAccount, useClient, useLanguage, useLiveInView } from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';
import { useProblems } from '../attention/problems';

/** Whatever keeps work from reaching the office: no network, a failing gateway, an expired session, refused entries. */
export function SyncStrips(): ReactNode {
  const client = useClient();
  const { t } = useLanguage();
  const navigation = useAppNavigation();
  const expired = useAccount().state === 'expired';
  const { state, failure, loaded } = useLiveInView(client.sync);
  const offline = state === 'offline';
  const count = useProblems().length;
  return (
    <>
      {expired && (
        <Strip
          tone="caution"
          icon="key-round"
          title={t('sync.expired')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
      {offline && !expired && <Strip tone="caution" icon="wifi-off" title={t('sync.offline')} />}
      {failure && loaded && !offline && !expired && (
        <Strip tone="caution" title={describeFailure(t, failure).title} />
      )}
      {count > 0 && (
        <Strip
          tone="caution"
          title={t('attention.count', { count })}
          onPress={() => navigation.navigate('Attention')}
        />
      )}
    </>
  );
}
