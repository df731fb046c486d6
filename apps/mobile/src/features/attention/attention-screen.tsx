import type { RefusedEntry } from '@emt/client';
import type { Entry } from '@emt/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo, type ReactNode } from 'react';
import { Banner, Button, EmptyState, Inline, List, Row, Screen, Stack, Text } from '../../design';
import { describeFailure, useClient, useCommand, useLanguage, useLive, type Wording } from '../../hooks';
import { useOpenTask } from '../../navigation/open-task';

/** What the person entered, so that they need not remember it to enter it again. */
function contentOf({ payload }: Entry, { t, format }: Wording): string {
  if ('value' in payload) {
    const { value } = payload;
    if (typeof value === 'boolean') return t(value ? 'answer.true' : 'answer.false');
    return typeof value === 'number' ? format.number(value) : value;
  }
  if ('to' in payload) return `${t(`status.${payload.to}`)}\n${payload.note}`.trim();
  if ('text' in payload) return payload.text;
  if ('note' in payload) return payload.note;
  return 'name' in payload ? payload.name : '';
}

function RefusedRow({ entry, failure, clientName }: RefusedEntry): ReactNode {
  const client = useClient();
  const wording = useLanguage();
  const { t, format } = wording;
  const openTask = useOpenTask();
  const { run } = useCommand();
  const { taskId } = entry.payload;
  const onPhone = useLive(client.task(taskId)) !== undefined;
  const record = t(`entity.${entry.entity}`);
  const content = contentOf(entry, wording);

  return (
    <Row
      title={clientName || record}
      detail={`${entry.op === 'delete' ? t('attention.removal', { record }) : record} · ${format.dateTime(entry.createdAt)}`}
    >
      <Stack>
        <Text selectable>{content}</Text>
        <Banner tone="caution" {...describeFailure(t, failure.reason)} />
        <Inline wrap>
          {onPhone && <Button grow label={t('attention.open')} onPress={() => openTask(taskId)} />}
          <Button
            grow
            label={t('common.dismiss')}
            onPress={() => run(() => client.dismissRefused(entry.id))}
          />
        </Inline>
      </Stack>
    </Row>
  );
}

const keyOf = ({ entry }: RefusedEntry): string => entry.id;
const renderItem = (refused: RefusedEntry): ReactNode => <RefusedRow {...refused} />;

/** The entries that the gateway refused, each with its reason and the way forward. */
export function AttentionScreen(): ReactNode {
  const { t } = useLanguage();
  const items = useLive(useClient().refused);
  const sections = useMemo(() => [{ key: 'refused', title: t('attention.refused'), items }], [items, t]);
  return (
    <Screen title={t('attention.title')} scroll={false}>
      <List
        sections={sections}
        keyOf={keyOf}
        renderItem={renderItem}
        empty={
          <EmptyState
            icon={CircleCheck}
            tone="good"
            title={t('attention.none')}
            detail={t('attention.noneDetail')}
          />
        }
      />
    </Screen>
  );
}
