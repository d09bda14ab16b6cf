import {FlashList} from '@shopify/flash-list';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import {useScrollEndPadding} from '../hooks/useBottomInset';
import {useRefreshControl} from '../hooks/useRefreshControl';
import {spacing, useTheme} from '../styles';
import Button from './Button';
import CollapsingScroll, {
  useCollapseDistance,
} from './collapsing/CollapsingScroll';
import ListSkeleton from './ListSkeleton';
import QueryView from './QueryView';

const AnimatedFlashList = Animated.createAnimatedComponent(FlashList);
// With anchoring enabled, rows inserted at the top would stay out of view.
const NO_SCROLL_ANCHORING = {disabled: true};

function getItemId(item) {
  return String(item.id);
}

function NextPageStatus({query}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        aria-label={t('loading')}
        color={colors.primary}
        style={styles.spinner}
      />
    );
  }
  if (query.isFetchNextPageError) {
    return (
      <Button
        variant="text"
        icon="refresh"
        label={t('actions.loadMore')}
        onPress={() => query.fetchNextPage()}
      />
    );
  }
  return null;
}

export default function PagedList({
  query,
  items = query.items,
  renderItem,
  header,
  empty,
  skeleton = <ListSkeleton />,
  hasFloatingButton,
  gap = spacing.md,
  onRefresh = query.refetch,
  ...listProps
}) {
  const paddingBottom = useScrollEndPadding(hasFloatingButton);
  const paddingTop = useCollapseDistance();
  const refreshControl = useRefreshControl(onRefresh, paddingTop);
  const renderRow = useCallback(
    row => (
      <View style={[styles.row, {paddingBottom: gap}]}>{renderItem(row)}</View>
    ),
    [gap, renderItem],
  );

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) {
      query.fetchNextPage();
    }
  }

  return (
    <CollapsingScroll
      component={FlashList}
      animatedComponent={AnimatedFlashList}
      data={items}
      renderItem={renderRow}
      keyExtractor={getItemId}
      refreshControl={refreshControl}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      contentContainerStyle={[
        items.length === 0 && styles.emptyContent,
        {paddingTop, paddingBottom},
      ]}
      ListHeaderComponent={
        header || items.length > 0 ? (
          <View style={header ? styles.header : styles.topMargin}>
            {header}
          </View>
        ) : null
      }
      ListEmptyComponent={
        <QueryView query={query} skeleton={skeleton}>
          {() => empty}
        </QueryView>
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  emptyContent: {flexGrow: 1},
  header: {padding: spacing.lg, paddingBottom: spacing.md, gap: spacing.md},
  topMargin: {height: spacing.lg},
  row: {paddingHorizontal: spacing.lg},
  spinner: {padding: spacing.lg},
});
