import type { Elevator, Report } from '@emt/domain';
import type { ReactNode } from 'react';
import { Indicator, Row } from '../../design';
import { useLanguage } from '../../hooks';

interface PartRowProps {
  part: Report['parts'][number];
  /** The task's elevators. With only one, the row need not name it. */
  elevators: readonly Pick<Elevator, 'id' | 'label'>[];
  end?: ReactNode;
}

export function PartRow({ part, elevators, end }: PartRowProps): ReactNode {
  const { format } = useLanguage();
  const place = elevators.length > 1 && elevators.find(({ id }) => id === part.elevatorId)?.label;
  return (
    <Row
      start={<Indicator value={`${format.number(part.quantity)}×`} />}
      title={part.name}
      detail={[part.number && format.code(part.number), place].filter(Boolean).join(' · ')}
      end={end}
    />
  );
}
