import { checkReady, limits, movesFor, type StatusAction } from '@emt/domain';
import { useState, type ReactNode } from 'react';
import { Banner, Button, Choice, Plate, Screen, Stack, Text, TextField } from '../../design';
import { describeFailure, useClient, useCommand, useLanguage, useLeaveGuard } from '../../hooks';
import { MissingList } from '../report/missing-list';
import { StatusBadge } from '../tasks/task-badges';
import { useSteps } from '../visit/steps';
import { useTask } from '../visit/task-scope';

export function ChangeStatusScreen(): ReactNode {
  const { work } = useClient();
  const { t } = useLanguage();
  const { file, actor } = useTask();
  const { next } = useSteps();
  const { run, busy } = useCommand();
  const [chosen, setChosen] = useState<StatusAction>();
  const [note, setNote] = useState('');
  const leave = useLeaveGuard(note.trim() !== '');
  const moves = movesFor(file, actor);
  const action = (moves.length === 1 ? moves[0] : moves.find((move) => move.action === chosen))?.action;
  const refusal = action && checkReady(file, action, { note });

  async function confirm(): Promise<void> {
    if (action && (await run(() => work.changeStatus(file.id, action, { note })))) leave();
  }

  return (
    <Screen
      title={t('changeStatus.title')}
      subtitle={file.client.name}
      footer={
        action && (
          <Button
            kind="main"
            label={t('changeStatus.confirm')}
            busy={busy}
            disabledReason={refusal && describeFailure(t, refusal.reason).title}
            onPress={confirm}
          />
        )
      }
    >
      <Plate>
        <Stack gap="xs">
          <Text strong>{t('changeStatus.now')}</Text>
          <StatusBadge status={file.status} />
        </Stack>
        {moves.length === 0 ? (
          <Banner tone="quiet" title={t('visit.readOnly')} />
        ) : (
          <Choice
            stacked
            label={t('changeStatus.to')}
            options={moves.map((move) => ({ value: move.action, label: t(`status.${move.to}`) }))}
            value={action}
            onChange={setChosen}
          />
        )}
      </Plate>
      {action === 'start' && refusal && <Button {...next} />}
      {action === 'submit' && <MissingList />}
      {action && (
        <TextField
          label={t('visit.note')}
          hint={t('changeStatus.noteHint')}
          multiline
          maxLength={limits.noteChars}
          value={note}
          onChangeText={setNote}
        />
      )}
    </Screen>
  );
}
