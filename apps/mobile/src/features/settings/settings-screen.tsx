import type { ReactNode } from 'react';
import { Button, Indicator, Row, Rows, Screen, Section, Switch, Text, useConfirm } from '../../design';
import { useAccount, useClient, useCommand, useLanguage, useLiveInView } from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';
import { useSyncNow } from '../sync/sync-now';
import { SyncStrips } from '../sync/sync-strips';
import { LanguageChoice } from './language-choice';

export function SettingsScreen(): ReactNode {
  const { t } = useLanguage();
  return (
    <Screen title={t('tab.Settings')} top={<SyncStrips />}>
      <Section title={t('settings.language')}>
        <LanguageChoice />
      </Section>
      <SyncSection />
      <AccountSection />
    </Screen>
  );
}

function SyncSection(): ReactNode {
  const client = useClient();
  const { t, format } = useLanguage();
  const navigation = useAppNavigation();
  const { unsentEntries, unsentFiles } = useLiveInView(client.sync);
  const lastSyncedAtMs = useLiveInView(client.lastSyncedAtMs);
  const { videosOnWifiOnly } = useLiveInView(client.preferences);
  const { run } = useCommand();
  const syncNow = useSyncNow();
  const pending = unsentEntries + unsentFiles;

  return (
    <Section title={t('settings.sync')}>
      <Rows>
        <Row
          icon={pending > 0 ? 'cloud-upload' : 'cloud-check'}
          tone={pending > 0 ? 'caution' : 'good'}
          title={t('settings.pending')}
          detail={
            lastSyncedAtMs === null
              ? null
              : t('settings.lastSynced', { time: format.dateTime(lastSyncedAtMs) })
          }
          end={<Indicator value={format.number(pending)} label={t('settings.pending')} />}
        />
        <Row
          icon="triangle-alert"
          title={t('attention.title')}
          onPress={() => navigation.navigate('Attention')}
        />
        <Switch
          icon="wifi"
          label={t('settings.wifiOnly')}
          value={videosOnWifiOnly}
          onChange={(only) => run(() => client.setVideosOnWifiOnly(only))}
        />
      </Rows>
      <Button kind="main" {...syncNow} />
    </Section>
  );
}

function AccountSection(): ReactNode {
  const client = useClient();
  const { t, format } = useLanguage();
  const { employee, company } = useAccount();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { run, busy } = useCommand();

  async function signOut(): Promise<void> {
    const { unsentEntries, unsentFiles, state } = client.sync.get();
    const refused = client.refused.get().length;
    const unsent = [
      unsentEntries > 0 && t('signOut.entries', { count: unsentEntries }),
      unsentFiles > 0 && t('signOut.files', { count: unsentFiles }),
      refused > 0 && t('signOut.refused', { count: refused }),
    ].filter(Boolean);
    const warning =
      unsent.length > 0
        ? { title: t('signOut.unsentQuestion'), message: `${unsent.join('\n')}\n\n${t('signOut.kept')}` }
        : state === 'offline' && {
            title: t('signOut.offlineQuestion'),
            message: t('signOut.needsConnection'),
          };
    if (warning && !(await confirm({ ...warning, confirmLabel: t('signOut.anyway'), tone: 'danger' })))
      return;
    await run(client.signOut);
  }

  return (
    <Section title={t('settings.account')}>
      <Rows>
        <Row
          icon="user"
          title={employee.name}
          detail={`${t(`role.${employee.role}`)} · ${format.code(employee.employeeCode)}`}
        >
          <Text variant="caption" color="quiet">
            {company.name}
          </Text>
        </Row>
        <Row icon="key-round" title={t('password.title')} onPress={() => navigation.navigate('Password')} />
      </Rows>
      <Button icon="log-out" label={t('signOut.action')} busy={busy} onPress={signOut} />
    </Section>
  );
}
