import type { Entry } from '@emt/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo, type ReactNode } from 'react';
import { Banner, Button, EmptyState, Inline, List, Row, Screen, Stack, Text } from '../../design';
import { describeFailure, useClient, useCommand, useLanguage, useLive, type Wording } from '../../hooks';
import { useOpenTask } from '../../navigation/open-task';
import { answerText } from '../checklist/wording';
import { idOf } from '../tasks/task-files';
import { useProblems, type Problem } from './problems';

/** What the person entered, so that they need not remember it to enter it again. */
function contentOf({ payload }: Entry, wording: Wording): string {
  if ('value' in payload) return answerText({}, payload.value, wording);
  if ('to' in payload) return `${wording.t(`status.${payload.to}`)}\n${payload.note}`.trim();
  if ('text' in payload) return payload.text;
  if ('note' in payload) return payload.note;
  return 'name' in payload ? payload.name : '';
}

function ProblemRow({ id, taskId, clientName, at, reason, entry }: Problem): ReactNode {
  const client = useClient();
  const wording = useLanguage();
  const { t, format } = wording;
  const openTask = useOpenTask();
  const { run } = useCommand();
  const onPhone = useLive(client.task(taskId)) !== undefined;
  const record = t(`entity.${entry?.entity ?? 'media'}`);
  const content = entry && contentOf(entry, wording);

  return (
    <Row
      title={clientName || record}
      detail={`${entry?.op === 'delete' ? t('attention.removal', { record }) : record}\n${format.dateTime(at)}`}
    >
      <Stack>
        {content ? <Text selectable>{content}</Text> : null}
        <Banner tone="caution" {...describeFailure(t, reason)} />
        <Inline wrap>
          {onPhone && <Button grow label={t('attention.open')} onPress={() => openTask(taskId)} />}
          {entry ? (
            <Button grow label={t('common.dismiss')} onPress={() => run(() => client.dismissRefused(id))} />
          ) : (
            <Button grow label={t('common.retry')} onPress={() => run(() => client.retryUpload(id))} />
          )}
        </Inline>
      </Stack>
    </Row>
  );
}

const renderItem = (problem: Problem): ReactNode => <ProblemRow {...problem} />;

/** Whatever did not reach the office, each with its reason and the way forward. */
export function AttentionScreen(): ReactNode {
  const { t } = useLanguage();
  const items = useProblems();
  const sections = useMemo(() => [{ key: 'problems', title: t('attention.refused'), items }], [items, t]);
  return (
    <Screen title={t('attention.title')} scroll={false}>
      <List
        sections={sections}
        keyOf={idOf}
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
