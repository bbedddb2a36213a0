import { useScrollToTop } from 'expo-router';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, Platform, StyleSheet } from 'react-native';
import type { PagedQuery } from '@/hooks/useApiQuery';
import { SPACING } from '@/theme';
import { SEARCH_LIST_PROPS } from './keyboard';
import { Column } from './Layout';
import { QueryView, getUsableData } from './QueryView';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { getScrollContentStyle } from './scrollContent';
import { ShowMoreButton } from './ShowMoreButton';
import type { SkeletonShape } from './Skeleton';

interface ListScreenProps<Item> extends Omit<ScreenFrameProps, 'children'> {
  query: PagedQuery<Item>;
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  emptyState: ReactNode;
  /** Content above the items, which scrolls with them. */
  listHeader?: ReactNode;
  skeleton?: SkeletonShape;
}

/** A screen with one virtualised, paged list that refreshes when pulled. */
export function ListScreen<Item>({
  query,
  getKey,
  renderItem,
  emptyState,
  listHeader,
  skeleton,
  ...frame
}: ListScreenProps<Item>): ReactNode {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const list = useRef<FlatList<Item>>(null);
  useScrollToTop(list);

  async function refreshItems(): Promise<void> {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  return (
    <ScreenFrame {...frame}>
      <FlatList
        {...SEARCH_LIST_PROPS}
        ref={list}
        data={getUsableData(query)}
        keyExtractor={getKey}
        renderItem={({ item, index }) => renderItem(item, index)}
        initialNumToRender={skeleton === 'courts' ? 3 : 10}
        windowSize={7}
        ListHeaderComponent={
          listHeader ? (
            <Column gap="md" style={styles.header}>
              {listHeader}
            </Column>
          ) : undefined
        }
        ListEmptyComponent={
          <QueryView query={query} skeleton={skeleton}>
            {() => emptyState}
          </QueryView>
        }
        ListFooterComponent={<ShowMoreButton query={query} />}
        onEndReached={query.loadNextPage}
        refreshing={isRefreshing}
        onRefresh={refreshItems}
        // Lets a keyboard scroll a list that holds no control.
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        contentContainerStyle={[getScrollContentStyle(frame), styles.content]}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm },
  header: { paddingBottom: SPACING.sm },
});
