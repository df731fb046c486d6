import { limits, onTime, type Signature } from '@emt/domain';
import { useState, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { Button, FieldError, Screen, size, space, Stack, Text, TextField } from '../../design';
import { useClient, useCommand, useLanguage, useLeaveGuard } from '../../hooks';
import { useRemove } from '../visit/remove';
import { useTaskId, useTaskValue } from '../visit/task-scope';
import { SignaturePlate } from './signature-ink';
import { isFull, SignaturePad } from './signature-pad';

function Signed({ signature }: { signature: Signature }): ReactNode {
  const { t } = useLanguage();
  const remove = useRemove('signature');
  return (
    <Screen
      title={t('signature.title')}
      footer={
        <Button
          icon="trash"
          label={t('common.delete')}
          onPress={() => remove(signature.id, t('signature.delete'))}
        />
      }
    >
      <SignaturePlate {...signature} />
    </Screen>
  );
}

export function SignatureScreen(): ReactNode {
  const { work } = useClient();
  const { t } = useLanguage();
  const taskId = useTaskId();
  const { run, busy } = useCommand();
  const signature = useTaskValue(({ file }) => onTime(file.signatures).at(-1));
  const [name, setName] = useState('');
  const [strokes, setStrokes] = useState<Signature['strokes']>([]);
  const [drawing, setDrawing] = useState(false);
  const [tried, setTried] = useState(false);
  const [named, signed] = [name.trim() !== '', strokes.length > 0];
  const leave = useLeaveGuard(named || signed);
  if (signature) return <Signed signature={signature} />;

  async function save(): Promise<void> {
    setTried(true);
    Keyboard.dismiss();
    if (named && signed && (await run(() => work.record(taskId, 'signature', { name, strokes })))) leave();
  }

  return (
    <Screen
      title={t('signature.title')}
      scroll={false}
      footer={<Button kind="main" label={t('common.save')} busy={busy} onPress={save} />}
    >
      <ScrollView
        scrollEnabled={!drawing}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <TextField
          label={t('signature.name')}
          value={name}
          onChangeText={setName}
          error={tried && !named ? t('field.required') : null}
          maxLength={limits.nameChars}
          autoCapitalize="words"
          autoComplete="off"
          enterKeyHint="done"
        />
        <Stack gap="xs">
          <Text strong>{t('signature.pad')}</Text>
          <SignaturePad strokes={strokes} onChange={setStrokes} onDrawing={setDrawing} />
          {tried && !signed && <FieldError message={t('signature.missing')} />}
          {isFull(strokes) && <FieldError message={t('signature.full')} />}
        </Stack>
        {signed && <Button icon="eraser" label={t('field.clear')} onPress={() => setStrokes([])} />}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    padding: space.gutter,
    gap: space.gutter,
  },
});
