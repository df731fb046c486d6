import { latinDigits, parseDecimal, readAnswer } from '@emt/domain';
import { answerText, rangeText } from '@emt/i18n';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { IconButton, space, Text } from '../../design';
import { describeFailure, useLanguage } from '../../hooks';
import { AutosavedField, useAutosave } from '../visit/autosave';
import type { AnswerProps } from './answer-props';
import { Trend } from './trend';

const isBlank = (text: string): boolean => latinDigits(text) === '';
const holds = (text: string, part: string): boolean => latinDigits(text).includes(latinDigits(part));
/** A sign or a separator that waits for its first digit. */
const isBegun = (text: string): boolean => parseDecimal(text) === null && parseDecimal(`${text}0`) !== null;

const minus = /[-\u2212\u2013]/;
const withOtherSign = (text: string): string =>
  minus.test(text) ? text.replace(minus, '') : `-${text.replace('+', '')}`;

/**
 * Readings are saved as they are typed, so on the way to a refused "12" a "1" may be stored. A refusal therefore
 * puts back the reading that stood before the edit began, or none if the refused text grew out of that one.
 */
export function DecimalAnswer({ elevatorId, item, label, value, readOnly, save }: AnswerProps): ReactNode {
  const wording = useLanguage();
  const { t, format } = wording;
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  const reading = typeof value === 'number' ? value : undefined;
  const stored = reading === undefined ? '' : format.number(reading);
  const beforeEdit = useRef(stored);

  const autosave = useAutosave({
    path: [elevatorId, item.key],
    stored,
    agrees(text) {
      const read = readAnswer(item, text);
      return read.ok ? read.value === value : !readOnly && !isBlank(text);
    },
    save(text) {
      if (readAnswer(item, text).ok) return save(parseDecimal(text));
      return save(isBlank(text) || holds(text, beforeEdit.current) ? null : parseDecimal(beforeEdit.current));
    },
  });
  const { text } = autosave;
  const read = readAnswer(item, text);

  function change(next: string): void {
    const typedOver = read.ok && !holds(next, text) && !holds(text, next);
    if (typedOver) beforeEdit.current = text;
    autosave.change(next);
  }

  function moveFocus(into: boolean): void {
    if (read.ok || isBlank(text)) beforeEdit.current = text;
    setFocused(into);
  }

  function changeSign(): void {
    change(withOtherSign(text));
    input.current?.focus();
  }

  const range = rangeText(item, [item.min, item.max], wording);
  const healthy = rangeText(item, [item.okMin, item.okMax], wording);
  const allowed = range && t('checklist.allowed', { range });
  const refused = !read.ok && autosave.state === 'saved' && !isBlank(text) && !(focused && isBegun(text));
  const error = refused && [
    describeFailure(t, read.reason).title,
    allowed,
    reading !== undefined && t('checklist.stillSaved', { value: answerText(item, reading, wording) }),
  ];

  return (
    <>
      <AutosavedField
        ref={input}
        autosave={autosave}
        label={label}
        labelHidden
        aria-required={item.required}
        readOnly={readOnly}
        inputMode="decimal"
        enterKeyHint="done"
        autoComplete="off"
        maxLength={24}
        onChangeText={change}
        onFocus={() => moveFocus(true)}
        onBlur={() => moveFocus(false)}
        hint={[allowed, healthy && t('checklist.healthy', { range: healthy })].filter(Boolean).join('\n')}
        error={error ? error.filter(Boolean).join('\n') : null}
        // A phone's decimal keypad has no minus.
        start={
          !readOnly &&
          (item.min ?? -1) < 0 && <IconButton icon="diff" label={t('checklist.sign')} onPress={changeSign} />
        }
        end={
          item.unit ? (
            <Text color="quiet" style={styles.unit}>
              {item.unit}
            </Text>
          ) : null
        }
      />
      <Trend elevatorId={elevatorId} item={item} current={reading} />
    </>
  );
}

const styles = StyleSheet.create({ unit: { paddingHorizontal: space.md } });
