import { memo, useEffect, useRef, type ComponentProps, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Section, space } from '../../design';
import { useLanguage } from '../../hooks';
import { useGradually } from '../visit/pacing';
import { progressOf } from '../visit/progress';
import { useTrailingValue } from '../visit/task-scope';
import { ItemPlate } from './item-plate';
import { headingOf } from './wording';

type LineProps = ComponentProps<typeof ItemPlate> & { heading: string | null; ref?: Ref<View> };

const Line = memo(function Line({ heading, ref, ...plate }: LineProps): ReactNode {
  return (
    <View ref={ref} collapsable={false} style={heading !== null && styles.headed}>
      {heading !== null && <Section title={heading} />}
      <ItemPlate {...plate} />
    </View>
  );
});

interface ItemListProps {
  elevatorId: string;
  readOnly: boolean;
  /** Each new object asks for its item to be brought into view. */
  sought: { itemKey: string | undefined };
  scrollTo: (y: number) => void;
}

/** One elevator's items. All stay mounted, since a recycled row would take the keyboard's focus with it. */
export function ItemList({ elevatorId, readOnly, sought, scrollTo }: ItemListProps): ReactNode {
  const { language } = useLanguage();
  const items = useTrailingValue(({ file }) => progressOf(file).items);
  const drawn = useGradually(items.length, 3);
  const list = useRef<View>(null);
  const target = useRef<View>(null);
  const whole = drawn === items.length;

  useEffect(() => {
    if (whole && list.current) target.current?.measureLayout(list.current, (_x, y) => scrollTo(y));
  }, [sought, whole, scrollTo]);

  return (
    <View ref={list} collapsable={false} style={styles.list}>
      {items.slice(0, drawn).map((item, index) => (
        <Line
          key={item.key}
          ref={item.key === sought.itemKey ? target : undefined}
          heading={headingOf(item, items[index - 1], language)}
          elevatorId={elevatorId}
          item={item}
          readOnly={readOnly}
          sought={item.key === sought.itemKey}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  headed: { gap: space.sm, paddingTop: space.xs },
});
