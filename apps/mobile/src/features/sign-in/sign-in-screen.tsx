import type { FailureReason } from '@emt/client';
import { loginRequestSchema } from '@emt/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, type ScrollView } from 'react-native';
import { Banner, Button, FormField, Icon, Inline, Screen, Stack, Text } from '../../design';
import { describeFailure, useClient, useLanguage, useLive, usePlatform } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { LanguageChoice } from '../settings/language-choice';
import { Landing } from './landing';

const resolver = zodResolver(loginRequestSchema.pick({ employeeCode: true, password: true }));

/** The first screen, and the one that renews an expired session over the work that goes on behind it. */
export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const client = useClient();
  const { kind } = usePlatform();
  const { t } = useLanguage();
  const session = useLive(client.session);
  const renewing = session.state !== 'signed_out';
  const scrollRef = useRef<ScrollView>(null);
  const [refusal, setRefusal] = useState<FailureReason | null>(null);
  const trouble = refusal ?? (renewing ? null : session.because);
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver,
    defaultValues: { employeeCode: renewing ? session.employee.employeeCode : '', password: '' },
  });

  const signIn = (): Promise<void> =>
    handleSubmit(async ({ employeeCode, password }) => {
      const result = await client.signIn(employeeCode, password);
      if (!result.ok) {
        setRefusal(result.reason);
        scrollRef.current?.scrollTo({ y: 0 });
      } else if (renewing) navigation.goBack();
    })();

  return (
    <Screen title={t(renewing ? 'signIn.again' : 'system.appName')} scrollRef={scrollRef}>
      <Stack gap="gutter" style={styles.form}>
        {trouble === 'unreachable' && <Banner tone="caution" title={t('signIn.unreachable')} />}
        {trouble && trouble !== 'unreachable' && <Banner tone="danger" {...describeFailure(t, trouble)} />}
        {!trouble &&
          (renewing ? <Banner tone="brand" {...describeFailure(t, 'session_expired')} /> : <Landing />)}
        <FormField
          control={control}
          name="employeeCode"
          label={t('signIn.employeeId')}
          readOnly={renewing}
          autoComplete="username"
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <FormField
          control={control}
          name="password"
          label={t('signIn.password')}
          secureTextEntry
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={() => void signIn()}
        />
        <Button
          kind="main"
          icon="log-in"
          label={t('signIn.submit')}
          busy={formState.isSubmitting}
          onPress={signIn}
        />
        <Inline>
          <Icon icon={kind === 'browser' ? 'monitor' : 'smartphone'} color="quiet" />
          <Text variant="caption" color="quiet">
            {t(`signIn.binds.${kind}`)}
          </Text>
        </Inline>
        <LanguageChoice />
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { flexGrow: 1, width: '100%', maxWidth: 420, alignSelf: 'center', justifyContent: 'center' },
});
