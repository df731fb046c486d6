import { answersOf, isHealthy, labelIn, limits, type AnswerValue, type ChecklistItem } from '@emt/domain';
import { answerText } from '@emt/i18n';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Choice, Plate, space, Text } from '../../design';
import { useClient, useLanguage, useShowFailure } from '../../hooks';
import { severityLooks } from '../findings/finding-facts';
import { AutosavedField, useAutosave } from '../visit/autosave';
import { oncePerFile } from '../visit/progress';
import { useTaskId, useTaskValue, useTrailingValue } from '../visit/task-scope';
import type { AnswerProps } from './answer-props';
import { DecimalAnswer } from './decimal-answer';

/** It lights only once it is on disk. A second tap clears an optional answer, and leaves a required one be. */
function TappedAnswer({ item, label, value, readOnly, save }: AnswerProps): ReactNode {
  const wording = useLanguage();
  const showFailure = useShowFailure();
  const values: (string | boolean)[] = item.kind === 'bool' ? [true, false] : (item.options ?? []);

  async function choose(chosen: AnswerValue): Promise<void> {
    if (chosen === value && item.required) return;
    const result = await save(chosen === value ? null : chosen);
    if (!result.ok) showFailure(result);
  }

  return (
    <Choice
      label={label}
      labelHidden
      disabled={readOnly}
      options={values.map((each) => ({
        value: each,
        label: answerText(item, each, wording),
        tone: isHealthy(item, each) ? 'brand' : 'caution',
      }))}
      value={values.find((each) => each === value)}
      onChange={choose}
    />
  );
}

function TextAnswer({ elevatorId, item, label, value = '', readOnly, save }: AnswerProps): ReactNode {
  const stored = String(value);
  const autosave = useAutosave({
    path: [elevatorId, item.key],
    stored,
    agrees: (text) => text.trim() === stored.trim(),
    save: (text) => save(text.trim() === '' ? null : text),
  });
  return (
    <AutosavedField
      autosave={autosave}
      label={label}
      labelHidden
      aria-required={item.required}
      readOnly={readOnly}
      multiline
      maxLength={limits.noteChars}
    />
  );
}

const controls = { bool: TappedAnswer, choice: TappedAnswer, decimal: DecimalAnswer, text: TextAnswer };

const answersIn = oncePerFile(answersOf);

/** Watches its own answer, so that a tap draws one control. */
function Answer({ elevatorId, item, ...rest }: Omit<AnswerProps, 'value' | 'save'>): ReactNode {
  const { work } = useClient();
  const taskId = useTaskId();
  const value = useTaskValue(({ file }) => answersIn(file)(elevatorId, item));
  const Control = controls[item.kind];
  return (
    <Control
      {...rest}
      elevatorId={elevatorId}
      item={item}
      value={value}
      save={(given) => work.answer(taskId, elevatorId, item.key, given)}
    />
  );
}

/** It moves everything under it, so it follows the answer by a frame. */
const FindingBadge = memo(function FindingBadge({
  elevatorId,
  item,
}: Pick<AnswerProps, 'elevatorId' | 'item'>): ReactNode {
  const { t } = useLanguage();
  const found = useTrailingValue(({ file }) => {
    const value = answersIn(file)(elevatorId, item);
    return value !== undefined && !isHealthy(item, value);
  });
  return found && <Badge {...severityLooks.repair} label={t('checklist.finding')} />;
});

interface ItemPlateProps {
  elevatorId: string;
  item: ChecklistItem;
  readOnly: boolean;
  /** The technician asked to be shown this item. */
  sought: boolean;
}

export const ItemPlate = memo(function ItemPlate({
  elevatorId,
  item,
  readOnly,
  sought,
}: ItemPlateProps): ReactNode {
  const label = labelIn(item.label, useLanguage().language);
  const awaited = useTrailingValue(({ file }) => sought && answersIn(file)(elevatorId, item) === undefined);

  return (
    <Plate tone={awaited ? 'brand' : undefined} style={styles.plate}>
      <Text strong>
        {label}
        {item.required && (
          <Text strong color="brand">
            {'\u00A0*'}
          </Text>
        )}
      </Text>
      <Answer elevatorId={elevatorId} item={item} label={label} readOnly={readOnly} />
      <FindingBadge elevatorId={elevatorId} item={item} />
    </Plate>
  );
});

const styles = StyleSheet.create({ plate: { padding: space.md, gap: space.sm } });
