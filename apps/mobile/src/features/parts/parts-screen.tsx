import { limits, onTime, parseDecimal, partFields, subjectOf } from '@emt/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import * as z from 'zod';
import { Button, FormField, IconButton, Rows, Screen, type Action } from '../../design';
import { useClient, useCommand, useLanguage, useLeaveGuard } from '../../hooks';
import { ElevatorPicker } from '../elevator/elevator-picker';
import { soleElevatorId } from '../visit/progress';
import { useRemove } from '../visit/remove';
import { useTask } from '../visit/task-scope';
import { PartRow } from './part-row';

const resolver = zodResolver(
  z.object({
    ...partFields,
    quantity: z
      .string()
      .transform((typed) => parseDecimal(typed) ?? NaN)
      .pipe(partFields.quantity),
  }),
);

export function PartsScreen(): ReactNode {
  const { work } = useClient();
  const { t, format } = useLanguage();
  const { file } = useTask();
  const remove = useRemove('part');
  const { run, busy } = useCommand();
  const { control, handleSubmit, reset, setFocus, formState } = useForm({
    resolver,
    defaultValues: {
      name: '',
      number: '',
      quantity: format.number(1),
      elevatorId: soleElevatorId(file) ?? null,
    },
  });
  const leave = useLeaveGuard(formState.isDirty);
  const parts = onTime(file.parts);
  const { elevators } = subjectOf(file);

  const add = handleSubmit(async (part) => {
    if (!(await run(() => work.record(file.id, 'part', part)))) return;
    Keyboard.dismiss();
    reset();
  });
  const main: Action =
    parts.length > 0 && !formState.isDirty
      ? { icon: 'check', label: t('common.done'), onPress: leave }
      : { icon: 'plus', label: t('parts.add'), onPress: add };

  return (
    <Screen title={t('parts.title')} footer={<Button kind="main" busy={busy} {...main} />}>
      {parts.length > 0 && (
        <Rows>
          {parts.map((part) => (
            <PartRow
              key={part.id}
              part={part}
              elevators={elevators}
              end={
                <IconButton
                  icon="trash"
                  color="quiet"
                  label={t('common.delete')}
                  onPress={() => remove(part.id, t('parts.delete'))}
                />
              }
            />
          ))}
        </Rows>
      )}
      <FormField
        control={control}
        name="name"
        label={t('parts.name')}
        maxLength={limits.nameChars}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('number')}
      />
      <FormField
        control={control}
        name="number"
        label={t('parts.number')}
        placeholder={t('visit.optional')}
        maxLength={limits.nameChars}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('quantity')}
      />
      <FormField
        control={control}
        name="quantity"
        label={t('parts.quantity')}
        invalid={t('parts.quantityRule')}
        inputMode="decimal"
        selectTextOnFocus
        enterKeyHint="done"
      />
      <Controller
        control={control}
        name="elevatorId"
        render={({ field: { value, onChange } }) => <ElevatorPicker value={value} onChange={onChange} />}
      />
    </Screen>
  );
}
