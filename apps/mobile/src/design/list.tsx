import { FlashList, useFlashListContext, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useLanguage } from '../hooks/language';
import { Stack } from './layout';
import { edged, filled } from './paint';
import { Section } from './plate';
import { Text } from './text';
import { useTheme } from './theme';
import { size, space } from './tokens';

export interface ListSection<Item> {
  key: string;
  title?: string;
  items: readonly Item[];
}

type Line<Item> = { key: string } & (
  | { kind: 'heading'; title: string; count: number }
  | { kind: 'item'; item: Item; first: boolean; last: boolean }
);

interface ListProps<Item> {
  sections: readonly ListSection<Item>[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  /** Shown when no section has an item. */
  empty: ReactElement | null;
  /** What was searched for. A new search starts from the top. */
  query?: string;
  header?: ReactNode;
  footer?: ReactNode;
  /** Pulling the list down runs it. */
  refresh?: { onPress: () => unknown; busy: boolean };
  onEndReached?: () => void;
}

function linesOf<Item>(
  { key, title, items }: ListSection<Item>,
  keyOf: (item: Item) => string,
): Line<Item>[] {
  const lines = items.map((item, index): Line<Item> => ({
    kind: 'item',
    key: `${key}:${keyOf(item)}`,
    item,
    first: index === 0,
    last: index === items.length - 1,
  }));
  return title && items.length > 0 ? [{ kind: 'heading', key, title, count: items.length }, ...lines] : lines;
}

/** A row's measurement can arrive after a search has shortened the list, and FlashList throws if it hears of it. */
function Cell({ index, onLayout, ...rest }: ViewProps & { index: number }): ReactNode {
  const list = useFlashListContext();
  return (
    <View
      {...rest}
      onLayout={(event) => {
        if (list?.getRef()?.getLayout(index)) onLayout?.(event);
      }}
    />
  );
}

const lineKey = (line: Line<unknown>): string => line.key;
const lineKind = (line: Line<unknown>): string => line.kind;
/** A phone's default. A browser's is twice as far, which draws three screenfuls before the list can be used. */
const drawAheadDp = 250;
// Holding the visible rows still would hide a new emergency above the top edge.
const unanchored = { disabled: true };

/** Plates of rows under headings, of any length: only what is in view is drawn. */
export function List<Item>({
  sections,
  keyOf,
  renderItem,
  empty,
  query,
  header,
  footer,
  refresh,
  onEndReached,
}: ListProps<Item>): ReactNode {
  const { format } = useLanguage();
  const { colors } = useTheme();
  const lines = useMemo(() => sections.flatMap((section) => linesOf(section, keyOf)), [sections, keyOf]);
  const list = useRef<FlashListRef<Line<Item>>>(null);
  useEffect(() => list.current?.scrollToTop(), [query]);

  const renderLine = useCallback(
    ({ item: line }: { item: Line<Item> }) => (
      <View style={[styles.column, line.kind === 'heading' && styles.heading]}>
        {line.kind === 'heading' ? (
          <Section
            title={line.title}
            end={
              <Text strong color="quiet" style={styles.count}>
                {format.number(line.count)}
              </Text>
            }
          />
        ) : (
          <View
            style={[
              styles.cell,
              filled(colors.plate),
              edged(colors.edge),
              line.first && styles.first,
              line.last && styles.last,
            ]}
          >
            {renderItem(line.item)}
          </View>
        )}
      </View>
    ),
    [colors, format, renderItem],
  );

  return (
    <FlashList
      ref={list}
      data={lines}
      drawDistance={drawAheadDp}
      CellRendererComponent={Cell}
      keyExtractor={lineKey}
      getItemType={lineKind}
      renderItem={renderLine}
      ListHeaderComponent={
        <Stack gap="gutter" style={[styles.column, styles.end, Boolean(header) && styles.top]}>
          {header}
        </Stack>
      }
      ListEmptyComponent={empty}
      ListFooterComponent={footer ? <Stack style={[styles.column, styles.end]}>{footer}</Stack> : null}
      refreshing={refresh?.busy}
      onRefresh={refresh?.onPress}
      onEndReached={onEndReached}
      maintainVisibleContentPosition={unanchored}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center', paddingHorizontal: space.gutter },
  top: { paddingTop: space.gutter },
  end: { paddingBottom: space.gutter },
  heading: { paddingBottom: space.sm },
  count: { flexShrink: 0 },
  cell: { borderWidth: size.hairline, borderTopWidth: 0, overflow: 'hidden' },
  first: {
    borderTopWidth: size.hairline,
    borderTopStartRadius: size.corner,
    borderTopEndRadius: size.corner,
  },
  last: {
    borderBottomStartRadius: size.corner,
    borderBottomEndRadius: size.corner,
    marginBottom: space.gutter,
  },
});
