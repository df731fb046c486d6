import type { Capture, Result } from '@emt/client';
import { components, limits, severities, type Component, type Severity } from '@emt/domain';
import { useRef, useState, type ReactNode } from 'react';
import { Controller, useForm, useWatch, type Control } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { Banner, Button, FormField, Rows, Screen, showToast, Switch } from '../../design';
import { useClient, useCommand, useLanguage, useLeaveGuard } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { ElevatorPicker } from '../elevator/elevator-picker';
import { soleElevatorId } from '../visit/progress';
import { RequiredChoice } from '../visit/required-choice';
import { useTaskValue } from '../visit/task-scope';
import { severityLooks } from './finding-facts';
import { FindingPhotos } from './finding-photos';

interface Values {
  elevatorId: string;
  severity: Severity;
  component: Component;
  note: string;
  partNeeded: string;
}

function Fields({ control, children }: { control: Control<Values>; children: ReactNode }): ReactNode {
  const { t } = useLanguage();
  const severity = useWatch({ control, name: 'severity' });
  return (
    <>
      <Controller
        control={control}
        name="elevatorId"
        rules={{ required: true }}
        render={({ field: { value, onChange }, fieldState }) => (
          <ElevatorPicker
            value={value}
            onChange={onChange}
            error={fieldState.error && t('findings.choose')}
          />
        )}
      />
      <RequiredChoice
        control={control}
        name="severity"
        label={t('findings.severity')}
        options={severities.map((value) => ({
          value,
          label: t(`severity.${value}`),
          ...severityLooks[value],
        }))}
      />
      {severity === 'unsafe' && <Banner tone="danger" title={t('findings.unsafeAlerts')} />}
      {children}
      <RequiredChoice
        control={control}
        name="component"
        label={t('findings.component')}
        options={components.map((value) => ({ value, label: t(`component.${value}`) }))}
      />
      <FormField
        control={control}
        name="note"
        label={t('findings.note')}
        multiline
        maxLength={limits.noteChars}
      />
      <FormField
        control={control}
        name="partNeeded"
        label={t('findings.partNeeded')}
        placeholder={t('visit.optional')}
        maxLength={limits.nameChars}
      />
    </>
  );
}

export function FindingScreen({ route }: ScreenProps<'Finding'>): ReactNode {
  const { taskId } = route.params;
  const { work } = useClient();
  const { t } = useLanguage();
  const { run, busy } = useCommand();
  const scroll = useRef<ScrollView>(null);
  const elevatorId = useTaskValue(({ file }) => route.params.elevatorId ?? soleElevatorId(file));
  const { control, trigger, getValues, formState } = useForm<Values>({
    mode: 'onChange',
    defaultValues: { elevatorId, severity: undefined, component: undefined, note: '', partNeeded: '' },
  });
  const [photos, setPhotos] = useState<Capture[]>([]);
  const [outOfService, setOutOfService] = useState(false);
  const [savedId, setSavedId] = useState<string>();
  const leave = useLeaveGuard(formState.isDirty || photos.length > 0 || outOfService);

  /** These are several records. If one fails, the next try goes on from there and repeats none. */
  async function record(finding: Values): Promise<Result<unknown>> {
    const saved: Result<string> = savedId
      ? { ok: true, value: savedId }
      : await work.record(taskId, 'finding', finding);
    if (!saved.ok) return saved;
    const stopAt = (failure: Result<unknown>, photosSpent: number): Result<unknown> => {
      setSavedId(saved.value);
      setPhotos(photos.slice(photosSpent));
      return failure;
    };
    const place = { elevatorId: finding.elevatorId };
    for (const [index, photo] of photos.entries()) {
      const added = await work.addMedia(taskId, photo, {
        ...place,
        phase: 'finding',
        findingId: saved.value,
      });
      // A capture can be handed over only once, so one that failed must be taken again.
      if (!added.ok) return stopAt(added, index + 1);
    }
    const marked = outOfService
      ? await work.record(taskId, 'serviceState', { ...place, outOfService })
      : saved;
    return marked.ok ? marked : stopAt(marked, photos.length);
  }

  async function save(): Promise<void> {
    if (!savedId && !(await trigger())) scroll.current?.scrollTo({ y: 0 });
    else if (await run(() => record(getValues()))) {
      showToast({ tone: 'good', title: t('findings.saved') });
      leave();
    }
  }

  const serviceSwitch = (
    <Rows>
      <Switch icon="ban" label={t('elevator.leftOut')} value={outOfService} onChange={setOutOfService} />
    </Rows>
  );

  return (
    <Screen
      title={t('findings.raise')}
      scrollRef={scroll}
      footer={<Button kind="main" label={t('common.save')} busy={busy} onPress={save} />}
    >
      {savedId ? (
        <>
          <Banner tone="caution" title={t('findings.partlySaved')} />
          {serviceSwitch}
        </>
      ) : (
        <Fields control={control}>{serviceSwitch}</Fields>
      )}
      <FindingPhotos photos={photos} onChange={setPhotos} />
    </Screen>
  );
}
