import { nameOf } from '@emt/domain';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badges, filled, Indicator, Inline, space, Text, Touchable, useTheme } from '../../design';
import { useClient, useLanguage, useLiveInView, useToday } from '../../hooks';
import { ConditionBadges, StatusBadge, SyncBadge, VisitTypeBadge } from './task-badges';
import { isOwn } from './task-files';

interface TaskRowProps {
  taskId: string;
  onOpen: (taskId: string) => void;
  selected?: boolean;
  /** The list already says whose task it is. */
  underName?: boolean;
}

/** Watches its own task, so that a change to one task draws one row. */
export const TaskRow = memo(function TaskRow({
  taskId,
  onOpen,
  selected,
  underName,
}: TaskRowProps): ReactNode {
  const { format } = useLanguage();
  const { colors } = useTheme();
  const { startMs, endMs } = useToday();
  const view = useLiveInView(useClient().task(taskId));
  if (!view) return null;
  const { file, sync } = view;
  const atMs = Date.parse(file.scheduledAt);

  return (
    <Touchable
      onPress={() => onOpen(taskId)}
      aria-current={selected}
      style={[styles.row, selected && filled(colors.wash.brand)]}
    >
      <Inline style={styles.line}>
        <Text strong style={styles.words}>
          {file.client.name}
        </Text>
        <Indicator value={format.time(atMs)} />
      </Inline>
      <Inline style={styles.line}>
        <Text variant="caption" color="quiet" numberOfLines={1} style={styles.words}>
          {isOwn(view) || underName ? file.client.address : nameOf(file, file.assigneeId)}
        </Text>
        {(atMs < startMs || atMs >= endMs) && (
          <Text variant="caption" color="quiet">
            {format.date(atMs)}
          </Text>
        )}
      </Inline>
      <Badges>
        <VisitTypeBadge visitType={file.visitType} />
        <StatusBadge status={file.status} />
        <ConditionBadges file={file} />
        {/* This device cannot vouch for what someone else's phone has sent. */}
        {(isOwn(view) || sync !== 'sent') && <SyncBadge sync={sync} />}
      </Badges>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.gutter, paddingVertical: space.md, gap: 2 },
  line: { alignItems: 'flex-start' },
  words: { flex: 1 },
});
