import type { TaskFile } from '@emt/domain';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import {
  EmptyState,
  filled,
  Icon,
  List,
  ProgressBar,
  Row,
  SearchBar,
  Touchable,
  useTheme,
  type ListSection,
} from '../../design';
import { useLanguage, useToday, useToggled } from '../../hooks';
import { NoMatches } from '../tasks/no-matches';
import { matching, taskSearchKey } from '../tasks/search';
import { idOf } from '../tasks/task-files';
import { membersOf, type Member } from './members';
import type { TeamListProps } from './today-list';

function MemberRow({
  member: { name, done, total },
  open,
  onPress,
}: {
  member: Member;
  open: boolean;
  onPress: () => void;
}): ReactNode {
  const { t } = useLanguage();
  const { colors } = useTheme();
  return (
    <Touchable aria-expanded={open} onPress={onPress} style={open && filled(colors.wash.quiet)}>
      <Row
        icon="user"
        title={name}
        detail={total === 0 ? t('team.noWork') : t('team.progress', { done, total })}
        end={<Icon icon={open ? 'chevron-up' : 'chevron-down'} color="quiet" />}
      >
        {total > 0 && (
          <ProgressBar value={done / total} tone={done === total ? 'good' : 'brand'} label={name} />
        )}
      </Row>
    </Touchable>
  );
}

/** One line for each technician, which unfolds into their tasks. A search unfolds what it finds. */
export function MemberList({ files, renderTask }: TeamListProps): ReactNode {
  const { t } = useLanguage();
  const today = useToday();
  const members = useMemo(() => membersOf(files, today), [files, today]);
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const [toggled, toggle] = useToggled();
  const foldKey = (member: Member): string => `${query}\n${member.id}`;
  const isOpen = (member: Member): boolean => toggled.has(foldKey(member)) === (query === '');

  const sections = members.flatMap((member): ListSection<Member | TaskFile> | [] => {
    const found = matching(member.files, query, taskSearchKey);
    return found.length === 0
      ? []
      : { key: member.id, items: isOpen(member) ? [member, ...found] : [member] };
  });

  return (
    <>
      <SearchBar label={t('team.search')} value={typed} onChangeText={setTyped} />
      <List
        query={query}
        sections={sections}
        keyOf={idOf}
        renderItem={(item) =>
          'client' in item ? (
            renderTask(item)
          ) : (
            <MemberRow member={item} open={isOpen(item)} onPress={() => toggle(foldKey(item))} />
          )
        }
        empty={
          query ? (
            <NoMatches />
          ) : (
            <EmptyState icon="users" title={t('team.none')} detail={t('tasks.noneDetail')} />
          )
        }
      />
    </>
  );
}
