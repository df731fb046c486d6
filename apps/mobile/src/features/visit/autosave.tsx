import type { Result } from '@emt/client';
import { createContext, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { Button, Stack, TextField } from '../../design';
import type { TextFieldProps } from '../../design/text-field';
import { useLanguage, useShowFailure } from '../../hooks';
import { useProvided } from '../../hooks/services';
import { useAppNavigation } from '../../navigation/routes';
import { useTaskId } from './task-scope';

const typingPauseMs = 500;

interface Draft {
  text: string;
  state: 'waiting' | 'saving' | 'saved' | 'failed';
}

const DraftsContext = createContext<Map<string, Draft> | null>(null);

/** Remembers each field just as it was typed, beyond its screen: "7," and "-" have no stored form. */
export function DraftsProvider({ children }: { children: ReactNode }): ReactNode {
  const [drafts] = useState(() => new Map<string, Draft>());
  return <DraftsContext value={drafts}>{children}</DraftsContext>;
}

interface Field {
  /** Tells the field from the task's others. */
  path: readonly string[];
  stored: string;
  /** Whether text that was saved still stands for what is stored. If not, the stored text is shown. */
  agrees: (text: string) => boolean;
  save: (text: string) => Promise<Result<unknown>>;
}

export interface Autosave extends Draft {
  change: (text: string) => void;
  flush: () => Promise<Draft['state']>;
}

/** Saves typed text at a pause, and at once when the field, the screen or the app is left. */
export function useAutosave({ path, stored, agrees, save }: Field): Autosave {
  const drafts = useProvided(DraftsContext);
  const navigation = useAppNavigation();
  const showFailure = useShowFailure();
  const id = JSON.stringify([useTaskId(), ...path]);
  const [draft, setDraft] = useState(() => drafts.get(id));
  const waiting = draft?.state === 'waiting';

  function keep(next: Draft): void {
    drafts.set(id, next);
    setDraft(next);
  }

  async function flush(): Promise<Draft['state']> {
    const latest = drafts.get(id);
    if (latest?.state !== 'waiting') return latest?.state ?? 'saved';
    const saving: Draft = { text: latest.text, state: 'saving' };
    drafts.set(id, saving);
    const result = await save(saving.text);
    if (!result.ok) showFailure(result);
    const state = result.ok ? 'saved' : 'failed';
    if (drafts.get(id) === saving) keep({ text: saving.text, state });
    return state;
  }
  const flushNow = useEffectEvent(() => void flush());

  // The work note is on two screens, and may have been typed into on the other.
  useEffect(() => navigation.addListener('focus', () => setDraft(drafts.get(id))), [navigation, drafts, id]);

  useEffect(() => {
    if (draft?.state !== 'waiting') return;
    const timer = setTimeout(() => flushNow(), typingPauseMs);
    return () => clearTimeout(timer);
  }, [draft]);

  useEffect(() => {
    if (!waiting) return;
    const appState = AppState.addEventListener('change', () => flushNow());
    const stopWatchingScreen = navigation.addListener('blur', () => flushNow());
    return () => {
      appState.remove();
      stopWatchingScreen();
      flushNow();
    };
  }, [waiting, navigation]);

  const shown: Draft =
    draft && (draft.state !== 'saved' || agrees(draft.text)) ? draft : { text: stored, state: 'saved' };
  return { ...shown, flush, change: (text) => keep({ text, state: 'waiting' }) };
}

/** A save that failed keeps its text, says so, and offers another try. */
export function AutosavedField({
  autosave,
  error,
  onBlur,
  ...field
}: TextFieldProps & { autosave: Autosave }): ReactNode {
  const { t } = useLanguage();
  const { text, state, change, flush } = autosave;
  return (
    <Stack>
      <TextField
        value={text}
        onChangeText={change}
        onBlur={(event) => {
          void flush();
          onBlur?.(event);
        }}
        error={state === 'failed' ? t('failure.not_saved') : error}
        {...field}
      />
      {state === 'failed' && <Button label={t('common.retry')} onPress={() => change(text)} />}
    </Stack>
  );
}
