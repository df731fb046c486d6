import type { ComponentProps, ReactNode } from 'react';
import { Icon, Row, Touchable } from '../../design';

interface ActionRowProps extends ComponentProps<typeof Row> {
  onPress: () => unknown;
  disabledReason?: string | null;
}

/** A row that stays a button while it is disabled, and says why. */
export function ActionRow({ disabledReason, onPress, ...row }: ActionRowProps): ReactNode {
  if (!disabledReason) return <Row {...row} onPress={onPress} />;
  return (
    <Touchable disabled onPress={onPress}>
      <Row {...row} detail={disabledReason} end={<Icon icon="lock" color="quiet" size={16} />} />
    </Touchable>
  );
}
