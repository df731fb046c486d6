import { holdReasons, limits, type HoldReason } from '@emt/domain';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button, FormField, Screen } from '../../design';
import { useClient, useLanguage, useLeaveGuard, useShowFailure } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { RequiredChoice } from '../visit/required-choice';

export function HoldScreen({ route: { params } }: ScreenProps<'Hold'>): ReactNode {
  const { work } = useClient();
  const { t } = useLanguage();
  const showFailure = useShowFailure();
  const { control, handleSubmit, setError, formState } = useForm<{ reason: HoldReason; note: string }>({
    defaultValues: { reason: params.reason, note: '' },
  });
  const leave = useLeaveGuard(formState.isDirty);

  const save = handleSubmit(async (hold) => {
    const result = await work.record(params.taskId, 'hold', hold);
    if (result.ok) leave();
    else if (result.reason === 'reason_required')
      setError('note', { type: result.reason }, { shouldFocus: true });
    else showFailure(result);
  });

  return (
    <Screen
      title={t('hold.title')}
      footer={<Button kind="main" label={t('common.save')} busy={formState.isSubmitting} onPress={save} />}
    >
      <RequiredChoice
        control={control}
        name="reason"
        stacked
        label={t('hold.reason')}
        options={holdReasons.map((value) => ({ value, label: t(`holdReason.${value}`) }))}
      />
      <FormField
        control={control}
        name="note"
        label={t('visit.note')}
        hint={t('hold.explained')}
        multiline
        maxLength={limits.noteChars}
      />
    </Screen>
  );
}
