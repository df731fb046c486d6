import { limits, passwordChangeSchema } from '@emt/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button, FormField, Screen, showToast } from '../../design';
import { useClient, useLanguage, useLeaveGuard, useShowFailure } from '../../hooks';

const resolver = zodResolver(passwordChangeSchema);

export function PasswordScreen(): ReactNode {
  const client = useClient();
  const { t } = useLanguage();
  const showFailure = useShowFailure();
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver,
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const leave = useLeaveGuard(formState.isDirty);
  const rule = t('password.rule', { limit: limits.passwordMinChars });

  const save = handleSubmit(async ({ currentPassword, newPassword }) => {
    const result = await client.online.changePassword(currentPassword, newPassword);
    if (result.ok) {
      showToast({ tone: 'good', title: t('password.changed') });
      leave();
    } else if (result.reason === 'wrong_password')
      setError('currentPassword', { type: result.reason }, { shouldFocus: true });
    else showFailure(result);
  });

  return (
    <Screen
      title={t('password.title')}
      footer={<Button kind="main" label={t('common.save')} busy={formState.isSubmitting} onPress={save} />}
    >
      <FormField
        control={control}
        name="currentPassword"
        label={t('password.current')}
        invalid={t('failure.wrong_password')}
        secureTextEntry
        autoComplete="current-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('newPassword')}
      />
      <FormField
        control={control}
        name="newPassword"
        label={t('password.new')}
        hint={rule}
        invalid={rule}
        secureTextEntry
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={() => void save()}
      />
    </Screen>
  );
}
