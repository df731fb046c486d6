import { useCallback, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, type ScrollView } from 'react-native';
import {
  Button,
  filled,
  IconButton,
  Indicator,
  Inline,
  ProgressBar,
  Screen,
  space,
  Strip,
  Text,
  useTheme,
} from '../../design';
import { useLanguage } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { ElevatorGone } from '../elevator/elevator-rows';
import { elevatorProgress, nextStep, progressOf } from '../visit/progress';
import { stepIcons, useSteps } from '../visit/steps';
import { useEditable, useTrailingValue, useWorkBarred } from '../visit/task-scope';
import { ItemList } from './item-list';

const useMissingKeys = (elevatorId: string): string[] =>
  useTrailingValue(({ file }) => elevatorProgress(file, elevatorId)?.missingKeys ?? []);

function Tally({ elevatorId }: { elevatorId: string }): ReactNode {
  const { t } = useLanguage();
  const { colors } = useTheme();
  const total = useTrailingValue(({ file }) => progressOf(file).required);
  const done = total - useMissingKeys(elevatorId).length;
  if (total === 0) return null;
  return (
    <>
      <Inline style={[styles.tally, filled(colors.plate)]}>
        <Text variant="caption" color="quiet">
          {t('checklist.required')}
        </Text>
        <Indicator value={t('preview.progress', { done, total })} />
      </Inline>
      <ProgressBar
        value={done / total}
        label={t('step.checklist')}
        tone={done === total ? 'good' : 'brand'}
      />
    </>
  );
}

/** Leads to what this elevator still needs, and then to the visit's next step. */
function Onward({
  elevatorId,
  onSeek,
}: {
  elevatorId: string;
  onSeek: (itemKey: string) => void;
}): ReactNode {
  const { t } = useLanguage();
  const { next } = useSteps();
  const barred = useWorkBarred();
  const missingKeys = useMissingKeys(elevatorId);
  const [first] = missingKeys;
  const label = useTrailingValue(({ file }) => {
    const step = nextStep(file);
    const other = step.kind === 'checklist' && elevatorProgress(file, step.elevatorId ?? null);
    return other ? t('checklist.onTo', { elevator: other.label }) : next.label;
  });
  return first === undefined || barred ? (
    <Button kind="main" {...next} label={label} />
  ) : (
    <Button
      icon="arrow-down"
      label={t('checklist.showNext', { count: missingKeys.length })}
      onPress={() => onSeek(first)}
    />
  );
}

function Unscanned(): ReactNode {
  const { t } = useLanguage();
  const { take } = useSteps();
  return (
    <Strip
      tone="caution"
      icon={stepIcons.scan}
      title={t('elevator.notScanned')}
      onPress={() => take({ kind: 'scan' })}
    />
  );
}

export function ChecklistScreen({ route, navigation }: ScreenProps<'Checklist'>): ReactNode {
  const { taskId, elevatorId, itemKey } = route.params;
  const { t } = useLanguage();
  const editable = useEditable();
  const barred = useWorkBarred();
  const label = useTrailingValue(({ file }) => elevatorProgress(file, elevatorId)?.label);
  const verified = useTrailingValue(({ file }) => elevatorProgress(file, elevatorId)?.verified);
  const scroll = useRef<ScrollView>(null);
  const scrollTo = useCallback((y: number) => scroll.current?.scrollTo({ y }), []);
  const [sought, setSought] = useState({ itemKey });
  if (label === undefined) return <ElevatorGone />;

  function seek(key: string): void {
    Keyboard.dismiss();
    setSought({ itemKey: key });
  }

  return (
    <Screen
      title={label}
      subtitle={t('step.checklist')}
      actions={
        <IconButton
          icon="book-open"
          color="indicator"
          label={t('elevator.history')}
          onPress={() => navigation.navigate('Elevator', { taskId, elevatorId })}
        />
      }
      top={
        <>
          <Tally elevatorId={elevatorId} />
          {barred ? <Strip tone="quiet" title={barred} /> : !verified && <Unscanned />}
        </>
      }
      scrollRef={scroll}
      footer={editable && <Onward elevatorId={elevatorId} onSeek={seek} />}
    >
      <ItemList elevatorId={elevatorId} readOnly={barred !== null} sought={sought} scrollTo={scrollTo} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tally: { justifyContent: 'space-between', paddingHorizontal: space.gutter, paddingVertical: space.xs },
});
