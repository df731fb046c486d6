import { activeHold, agendaOf, isFrozen, type TaskFile } from '@emt/domain';
import { useFocusEffect } from '@react-navigation/native';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useClient, useToday } from '../../hooks';

interface Neighbours {
  previousId?: string;
  nextId?: string;
  /** The first task in which work can go on. */
  firstOpenId?: string;
}

/** The tasks around one, in the order of the Active list. They are followed only while the screen is on top. */
export function useNeighbours(taskId: string): Neighbours {
  const { tasks } = useClient();
  const { calendar, startMs } = useToday();

  const find = useCallback((): Neighbours => {
    const own = tasks
      .get()
      .flatMap(({ file, actor }): TaskFile[] =>
        file.assigneeId === actor.id && !file.cancelled ? [file] : [],
      );
    const order = agendaOf(own, calendar, startMs).flatMap((section) => section.tasks);
    const index = order.findIndex(({ id }) => id === taskId);
    if (index < 0) return {};
    return {
      previousId: order[index - 1]?.id,
      nextId: order[index + 1]?.id,
      firstOpenId: order.find((file) => !isFrozen(file) && !activeHold(file))?.id,
    };
  }, [tasks, calendar, startMs, taskId]);

  const [neighbours, setNeighbours] = useState(find);
  useFocusEffect(
    useCallback(() => {
      const follow = (): void => setNeighbours((known) => replaceEqualDeep(known, find()));
      follow();
      return tasks.subscribe(follow);
    }, [tasks, find]),
  );
  return neighbours;
}
