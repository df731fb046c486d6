import { isHopeless } from '@emt/client';
import { checkEditable, type Entry } from '@emt/domain';
import { answerText } from '@emt/i18n';
import { useMemo, type ReactNode } from 'react';
import { Banner, Button, EmptyState, Inline, List, Row, Screen, Stack, Text, useConfirm } from '../../design';
import { describeFailure, useClient, useCommand, useLanguage, useLive, type Wording } from '../../hooks';
import { useOpenTask } from '../../navigation/open-task';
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
  const confirm = useConfirm();
  const view = useLive(client.task(taskId));
  const record = t(`entity.${entry?.entity ?? 'media'}`);
  const content = entry && contentOf(entry, wording);

  /** A submitted report keeps the record, so then only the phone lets go. */
  async function giveUpFile(): Promise<void> {
    const question = { title: t('attention.giveUp'), message: t('attention.giveUpDetail') };
    if (!(await confirm({ ...question, confirmLabel: t('common.delete'), tone: 'danger' }))) return;
    const editable = view && !checkEditable(view.file, view.actor);
    await run(() => (editable ? client.work.remove(taskId, 'media', id) : client.discardUpload(id)));
  }

  return (
    <Row
      title={clientName || record}
      detail={`${entry?.op === 'delete' ? t('attention.removal', { record }) : record}\n${format.dateTime(at)}`}
    >
      <Stack>
        {content ? <Text selectable>{content}</Text> : null}
        <Banner tone="caution" {...describeFailure(t, reason)} />
        <Inline wrap>
          {view && <Button grow label={t('attention.open')} onPress={() => openTask(taskId)} />}
          {entry ? (
            <Button grow label={t('common.dismiss')} onPress={() => run(() => client.dismissRefused(id))} />
          ) : (
            <Button grow label={t('common.retry')} onPress={() => run(() => client.retryUpload(id))} />
          )}
          {!entry && isHopeless(reason) && <Button grow label={t('common.delete')} onPress={giveUpFile} />}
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
            icon="circle-check"
            tone="good"
            title={t('attention.none')}
            detail={t('attention.noneDetail')}
          />
        }
      />
    </Screen>
  );
}
