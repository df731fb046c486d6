import type { FailureReason, Result } from '@emt/client';
import {
  checkReady,
  limits,
  returnReasons,
  type ReturnReason,
  type StatusDetails,
  type TaskFile,
} from '@emt/domain';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Banner, Button, Choice, Dialog, FormField, Inline } from '../../design';
import { describeFailure, useLanguage } from '../../hooks';

interface ReturnButtonProps {
  file: TaskFile;
  onReturn: (details: StatusDetails) => Promise<Result>;
}

/** Asks why. The form outlives its dialog, so that a look back at the evidence loses nothing typed. */
export function ReturnButton({ file, onReturn }: ReturnButtonProps): ReactNode {
  const { t } = useLanguage();
  const [open, setOpen] = useState(false);
  const [failure, setFailure] = useState<FailureReason | null>(null);
  const { control, handleSubmit, formState } = useForm<{ returnReason: ReturnReason | null; note: string }>({
    defaultValues: { returnReason: null, note: '' },
  });

  const send = handleSubmit(async (details) => {
    const result = checkReady(file, 'return', details) ?? (await onReturn(details));
    if (!result.ok) setFailure(result.reason);
  });

  return (
    <>
      <Button grow icon="undo-2" label={t('review.return')} onPress={() => setOpen(true)} />
      {open && (
        <Dialog
          title={t('review.returnWhy')}
          onClose={() => setOpen(false)}
          footer={
            <>
              {failure && <Banner tone="danger" {...describeFailure(t, failure)} />}
              <Inline wrap>
                <Button grow label={t('common.cancel')} onPress={() => setOpen(false)} />
                <Button
                  grow
                  kind="main"
                  label={t('review.returnConfirm')}
                  busy={formState.isSubmitting}
                  onPress={send}
                />
              </Inline>
            </>
          }
        >
          <Controller
            control={control}
            name="returnReason"
            render={({ field: { value, onChange } }) => (
              <Choice
                stacked
                labelHidden
                label={t('review.returnWhy')}
                options={returnReasons.map((reason) => ({
                  value: reason,
                  label: t(`returnReason.${reason}`),
                }))}
                value={value}
                onChange={(reason) => {
                  setFailure(null);
                  onChange(reason === value ? null : reason);
                }}
              />
            )}
          />
          <FormField
            control={control}
            name="note"
            label={t('review.returnNote')}
            hint={t('review.returnNoteHint')}
            multiline
            maxLength={limits.noteChars}
          />
        </Dialog>
      )}
    </>
  );
}
