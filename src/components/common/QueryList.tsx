import { BottomSheetFlatList, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { spacing, useTheme } from '../../theme';
import { ListCell, SectionHeader } from './List';
import {
  getVisibleData,
  QueryFallback,
  StaleDataBanner,
  useRefreshControl,
  type QueryResult,
} from './QueryState';
import { Column } from './Stack';
import { StatusView, type StatusViewProps } from './StatusView';

interface QueryListProps<Item> {
  /** A paged query loads its next page near the end of the list. */
  query: QueryResult<unknown> & { hasNextPage?: boolean; fetchNextPage?(): Promise<unknown> };
  items: readonly Item[] | undefined;
  getKey(item: Item): string;
  renderItem(item: Item): ReactElement;
  /** `rows` groups `ListRow`s in bordered cards. With `cards`, each item renders its own `Card`. */
  variant?: 'rows' | 'cards';
  /** Consecutive items with the same title form a section. */
  getSectionTitle?(item: Item): string;
  /** Replaces the default header of a section, given its first item. */
  renderSectionHeader?(item: Item): ReactElement;
  /** Shown in every state, above the items. */
  header?: ReactNode;
  footer?: ReactNode;
  empty: StatusViewProps;
}

/** A virtualised list for one query, with its loading, empty, failure and "Last updated" states. Works in a sheet too. */
export function QueryList<Item>(props: QueryListProps<Item>): ReactElement {
  const {
    query,
    getKey,
    renderItem,
    variant = 'rows',
    getSectionTitle,
    renderSectionHeader,
    header,
    footer,
    empty,
  } = props;
  const palette = useTheme();
  const refreshControl = useRefreshControl(query);
  const isInSheet = useBottomSheetInternal(true) !== null;
  const hasData = getVisibleData(query) !== undefined;
  const items = (hasData && props.items) || [];

  const renderCell = ({ item, index }: { item: Item; index: number }): ReactElement => {
    const title = getSectionTitle?.(item);
    const isOutsideSection = (other: Item | undefined): boolean =>
      other === undefined || getSectionTitle?.(other) !== title;
    const isFirst = isOutsideSection(items[index - 1]);
    const isLast = isOutsideSection(items[index + 1]);
    return (
      <Column style={(isLast || variant === 'cards') && styles.spaced}>
        {isFirst && !!title && (renderSectionHeader?.(item) ?? <SectionHeader title={title} />)}
        {variant === 'cards' ? (
          renderItem(item)
        ) : (
          <ListCell isFirst={isFirst} isLast={isLast}>
            {renderItem(item)}
          </ListCell>
        )}
      </Column>
    );
  };

  const listProps: FlatListProps<Item> & { children?: undefined } = {
    data: items,
    keyExtractor: item => getKey(item),
    renderItem: renderCell,
    initialNumToRender: 14,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: styles.content,
    onEndReached: () => query.hasNextPage && !query.isFetching && query.fetchNextPage?.(),
    ListHeaderComponent: (
      <Column style={styles.header}>
        {/* Yields the top gap, and no more, when the banner and header are both absent. */}
        <View />
        <StaleDataBanner query={query} />
        {header}
      </Column>
    ),
    ListEmptyComponent: hasData ? (
      <StatusView {...empty} />
    ) : (
      <QueryFallback query={query} skeleton={variant} />
    ),
    ListFooterComponent: (
      <Column>
        {query.hasNextPage && !query.error && <ActivityIndicator color={palette.mutedText} />}
        {hasData && footer}
      </Column>
    ),
  };
  return isInSheet ? (
    <BottomSheetFlatList {...listProps} />
  ) : (
    <FlatList {...listProps} refreshControl={refreshControl} />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
  header: { marginBottom: spacing.md },
  spaced: { marginBottom: spacing.md },
});
