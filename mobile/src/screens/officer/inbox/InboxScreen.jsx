import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { EmptyState } from '../../../components/EmptyState';
import { ItemList } from '../../../components/ItemList';
import { ScreenFrame } from '../../../components/Screen';
import {
  areFiltersEqual,
  EMPTY_FILTERS,
  FILTERS_BY_COUNT_NAME,
  toInboxParams,
} from '../../../domain/inbox';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useInbox, useInboxCounts } from '../../../hooks/useInbox';
import { LivePill } from '../components/LivePill';
import { SplitViewRow } from '../components/SplitView';
import { StaleDataBanner } from '../components/StaleDataBanner';
import { FilterBar } from './FilterBar';
import { InboxCountTiles } from './InboxCountTiles';
import { InboxRow } from './InboxRow';
import { ReviewSplitView, useReviewSplitView } from './ReviewSplitView';
import { SelectionBanner, SelectionFooter, SelectionToggle } from './SelectionControls';
import { useInboxSelection } from './useInboxSelection';

function EmptyInbox({ filters, searchText, onShowAll }) {
  const { t } = useTranslation();
  if (!searchText && areFiltersEqual(filters, EMPTY_FILTERS)) {
    return (
      <EmptyState
        icon="file-tray-outline"
        title={t('inbox.empty.title')}
        hint={t('inbox.empty.hint')}
      />
    );
  }
  const isReviewed = !searchText && areFiltersEqual(filters, FILTERS_BY_COUNT_NAME.toReview);
  const textKey = isReviewed ? 'inbox.reviewed' : 'inbox.noMatches';
  return (
    <EmptyState
      icon={isReviewed ? 'checkmark-done' : 'search-outline'}
      tone={isReviewed ? 'success' : 'info'}
      title={t(`${textKey}.title`)}
      hint={t(`${textKey}.hint`)}
    >
      <Button variant="outline" label={t('inbox.showAll')} onPress={onShowAll} />
    </EmptyState>
  );
}

export function InboxScreen({ navigation }) {
  const { t } = useTranslation();
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const [searchText, setSearchText] = useState('');
  const appliedSearchText = useDebouncedValue(searchText);
  const inboxParams = toInboxParams(filters, appliedSearchText);
  const { query, items } = useInbox(inboxParams);
  const countsQuery = useInboxCounts();
  const selection = useInboxSelection(items);
  const splitView = useReviewSplitView(inboxParams);

  function showAll() {
    setFilters(EMPTY_FILTERS);
    setSearchText('');
  }

  return (
    <ScreenFrame
      title={t('navigation.Inbox')}
      leading="menu"
      trailing={
        <View style={styles.headerControls}>
          <SelectionToggle selection={selection} />
          <LivePill />
        </View>
      }
      footer={selection.isActive && <SelectionFooter selection={selection} />}
    >
      <ReviewSplitView
        splitView={splitView}
        placeholder={{
          icon: 'document-text-outline',
          title: t('inbox.pane.title'),
          hint: t('inbox.pane.hint'),
        }}
      >
        <ItemList
          query={query}
          items={items}
          onRefresh={() => Promise.all([query.refetch(), countsQuery.refetch()])}
          header={
            <>
              <InboxCountTiles
                counts={countsQuery.data}
                filters={filters}
                onChangeFilters={setFilters}
              />
              <FilterBar
                filters={filters}
                onChangeFilters={setFilters}
                searchText={searchText}
                onChangeSearchText={setSearchText}
              >
                {items.length > 0 && (
                  <Chip
                    icon="download-outline"
                    label={t('inbox.exports.open')}
                    onPress={() => navigation.navigate('Exports', { filters, searchText })}
                  />
                )}
              </FilterBar>
              <SelectionBanner selection={selection} />
              <StaleDataBanner query={query} />
            </>
          }
          empty={
            <EmptyInbox filters={filters} searchText={appliedSearchText} onShowAll={showAll} />
          }
          renderItem={(submission) => (
            <SplitViewRow isOpen={submission.id === splitView.openId}>
              <InboxRow
                submission={submission}
                selection={selection}
                onOpen={() => splitView.openItem(submission.id)}
              />
            </SplitViewRow>
          )}
        />
      </ReviewSplitView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  headerControls: { flexDirection: 'row', alignItems: 'center' },
});
