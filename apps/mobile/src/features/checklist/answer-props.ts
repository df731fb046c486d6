import type { Result } from '@emt/client';
import type { AnswerValue, ChecklistItem } from '@emt/domain';

/** What the control for any kind of item is given. */
export interface AnswerProps {
  elevatorId: string;
  item: ChecklistItem;
  label: string;
  value: AnswerValue | undefined;
  readOnly: boolean;
  save: (value: AnswerValue | null) => Promise<Result>;
}
