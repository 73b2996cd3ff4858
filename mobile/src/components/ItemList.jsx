import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefreshControlProps } from '../hooks/useRefreshControlProps';
import { createThemedStyles, MAX_CONTENT_WIDTH, RADIUS, useTheme } from '../theme';
import { Button } from './Button';
import { Divider } from './Divider';
import { QueryFallback } from './QueryBoundary';

function NextPageStatus({ query }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (query.isFetchingNextPage) {
    return <ActivityIndicator color={colors.primary} aria-label={t('common.loading')} />;
  }
  if (!query.isFetchNextPageError) return null;
  return (
    <Button variant="outline" label={t('common.loadMore')} onPress={() => query.fetchNextPage()} />
  );
}

/**
 * A virtualised list, for the inside of a `ScreenFrame`. Its items are rows of one card, or with
 * `hasOwnCards` cards 12 apart. `query`, if given, supplies paging, pull to refresh and fallbacks.
 */
export function ItemList({ items, renderItem, query, header, empty, hasOwnCards, ...listProps }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControlProps = useRefreshControlProps(listProps.onRefresh ?? query?.refetch);

  function renderCell({ item, index }) {
    if (hasOwnCards) return <View style={[styles.column, styles.ownCard]}>{renderItem(item)}</View>;
    const isLast = index === items.length - 1;
    return (
      <View style={styles.column}>
        <View style={[styles.row, index === 0 && styles.firstRow, isLast && styles.lastRow]}>
          {renderItem(item)}
          {!isLast && <Divider />}
        </View>
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderCell}
      keyExtractor={(item) => String(item.id)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={query && <RefreshControl {...refreshControlProps} />}
      onEndReached={() => query?.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()}
      contentContainerStyle={{ paddingBottom: insets.bottom }}
      ListHeaderComponent={
        <View style={[styles.column, header ? styles.header : styles.spacer]}>{header}</View>
      }
      ListEmptyComponent={
        <View style={styles.column}>
          {query && query.data === undefined ? <QueryFallback query={query} /> : empty}
        </View>
      }
      ListFooterComponent={
        <View style={[styles.column, styles.footer]}>
          {query && <NextPageStatus query={query} />}
        </View>
      }
      {...listProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: 16,
  },
  header: { gap: 12, paddingTop: 16, paddingBottom: 12 },
  spacer: { height: 16 },
  footer: { paddingVertical: 12 },
  ownCard: { paddingBottom: 12 },
  row: {
    paddingHorizontal: 16,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS,
    borderBottomRightRadius: RADIUS,
  },
}));
