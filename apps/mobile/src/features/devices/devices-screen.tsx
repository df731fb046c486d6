import { searchKey, type Device } from '@emt/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyState, Inline, List, Row, Screen, SearchBar, space, useConfirm } from '../../design';
import { useAccount, useClient, useCommand, useLanguage } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { OnceRead } from '../sync/once-read';
import { SyncStrips } from '../sync/sync-strips';
import { NoMatches } from '../tasks/no-matches';
import { matching } from '../tasks/search';
import { idOf } from '../tasks/task-files';
import { DeviceFacts } from './device-facts';
import { useDevices } from './use-devices';

function DeviceRow({ device }: { device: Device }): ReactNode {
  const { online } = useClient();
  const { t, format } = useLanguage();
  const own = useAccount().employee.id === device.employeeId;
  const queries = useQueryClient();
  const confirm = useConfirm();
  const { run } = useCommand();
  const { id, employeeName: name, employeeCode, model, unsentCount: count } = device;

  async function ask(deed: 'block' | 'unbind'): Promise<void> {
    const effect = t(`devices.${deed}.effect`);
    const confirmed = await confirm({
      title: t(`devices.${deed}.question`, { name }),
      message:
        count > 0
          ? `${effect}\n\n${t('devices.unsentWarning', { unsent: t('devices.unsent', { count }) })}`
          : effect,
      confirmLabel: t(`devices.${deed}`),
      tone: 'danger',
    });
    if (!confirmed) return;
    await run(() => online[`${deed}Device`](id));
    await queries.invalidateQueries({ queryKey: ['devices'] });
  }

  return (
    <View role="group" aria-label={name}>
      <Row
        title={own ? t('devices.own') : name}
        detail={format.code(model ? `${employeeCode} · ${model}` : employeeCode)}
      >
        <DeviceFacts device={device} />
        <Inline wrap style={styles.deeds}>
          {device.status === 'bound' && !own && (
            <Button grow icon="ban" label={t('devices.block')} onPress={() => ask('block')} />
          )}
          <Button grow icon="unlink" label={t('devices.unbind')} onPress={() => ask('unbind')} />
        </Inline>
      </Row>
    </View>
  );
}

const renderItem = (device: Device): ReactNode => <DeviceRow device={device} />;
const deviceSearchKey = (device: Device): string =>
  searchKey(`${device.employeeName} ${device.employeeCode} ${device.model}`);

export function DevicesScreen({ route }: ScreenProps<'Devices'>): ReactNode {
  const { t } = useLanguage();
  const [query, setQuery] = useState(route.params?.query ?? '');
  const read = useDevices();
  const sections = useMemo(
    () => [{ key: 'devices', items: matching(read.data ?? [], query, deviceSearchKey) }],
    [read.data, query],
  );

  return (
    <Screen
      title={t('devices.title')}
      scroll={false}
      top={
        <>
          <SearchBar label={t('devices.search')} value={query} onChangeText={setQuery} />
          <SyncStrips />
        </>
      }
    >
      <List
        query={query}
        sections={sections}
        keyOf={idOf}
        renderItem={renderItem}
        empty={
          <OnceRead read={read}>
            {query.trim() ? (
              <NoMatches />
            ) : (
              <EmptyState icon="smartphone" title={t('devices.none')} detail={t('devices.noneDetail')} />
            )}
          </OnceRead>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ deeds: { marginTop: space.sm } });
