import { subjectOf } from '@emt/domain';
import { useState, type ReactNode } from 'react';
import { Button, Choice, Dialog, FieldError, Row, Rows, SearchField, Stack, Text } from '../../design';
import { useLanguage } from '../../hooks';
import { useTaskValue } from '../visit/task-scope';
import { findElevators, searchedFrom } from './find-elevators';

interface ElevatorPickerProps {
  value: string | null | undefined;
  onChange: (elevatorId: string) => void;
  error?: string;
  /** One row however few there are, for a screen that has no room for a form. */
  compact?: boolean;
}

/** Asks which elevator, unless the task has only one. */
export function ElevatorPicker({ value, onChange, error, compact }: ElevatorPickerProps): ReactNode {
  const { t } = useLanguage();
  const elevators = useTaskValue(({ file }) => subjectOf(file).elevators);
  /** Null while the long list is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const close = (): void => setQuery(null);
  const choice = {
    label: t('elevator.one'),
    options: findElevators(elevators, query ?? '').map(({ id, label }) => ({ value: id, label })),
    value,
    onChange(elevatorId: string) {
      onChange(elevatorId);
      close();
    },
  };

  if (elevators.length === 1 && value === elevators[0]?.id) return null;
  const isShort = elevators.length < searchedFrom;
  if (isShort && !compact) return <Choice {...choice} error={error} />;
  return (
    <Stack gap="xs">
      {!compact && <Text strong>{choice.label}</Text>}
      <Rows>
        <Row
          start={compact && <Text color="quiet">{choice.label}</Text>}
          title={elevators.find(({ id }) => id === value)?.label ?? t('elevator.choose')}
          onPress={() => setQuery('')}
        />
      </Rows>
      {error ? <FieldError message={error} /> : null}
      {query !== null && (
        <Dialog
          title={t('elevator.choose')}
          onClose={close}
          footer={<Button label={t('common.cancel')} onPress={close} />}
        >
          {!isShort && <SearchField label={t('elevator.search')} value={query} onChangeText={setQuery} />}
          {choice.options.length > 0 ? (
            <Choice {...choice} labelHidden />
          ) : (
            <Text color="quiet">{t('search.none')}</Text>
          )}
        </Dialog>
      )}
    </Stack>
  );
}
