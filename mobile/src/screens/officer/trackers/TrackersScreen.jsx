import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { CountTile, CountTileRow } from '../../../components/CountTile';
import { EmptyState } from '../../../components/EmptyState';
import { ItemList } from '../../../components/ItemList';
import { ScreenFrame } from '../../../components/Screen';
import { SearchBox } from '../../../components/SearchBox';
import { isSyncStale } from '../../../domain/tracker';
import { BOARD_FILTERS, filterBoardItems } from '../../../domain/trackerBoard';
import { useNow } from '../../../hooks/useNow';
import { useTimeText } from '../../../hooks/useTimeText';
import { useTrackerBoard } from '../../../hooks/useTracker';
import { LivePill } from '../inbox/LiveStatus';
import { VesselRow } from './VesselRow';
import { VesselSheet } from './VesselSheet';

const FILTER_TONES = { overdue: 'danger', silent: 'warning', reporting: 'success' };

function BoardBanner({ board }) {
  const { t } = useTranslation();
  const { formatShortTime } = useTimeText();
  const nowMs = useNow();
  if (isSyncStale(board.checkedAt, nowMs)) {
    const text = t('tracker.board.stale', { time: formatShortTime(board.checkedAt) });
    return <Banner tone="warning" icon="cloud-offline-outline" text={text} />;
  }
  if (board.feedState === 'running') return null;
  const key = `tracker.board.feed.${board.outageStartedAt ? board.feedState : 'notStarted'}`;
  const time = board.outageStartedAt && formatShortTime(board.outageStartedAt);
  return (
    <Banner
      tone={board.feedState === 'outage' ? 'danger' : 'info'}
      icon="pulse-outline"
      title={t(`${key}.title`)}
      text={t(`${key}.text`, { time })}
    />
  );
}

export function TrackersScreen() {
  const { t } = useTranslation();
  const query = useTrackerBoard();
  const [filterName, setFilterName] = useState(null);
  const [searchText, setSearchText] = useState('');
  const [openVesselId, setOpenVesselId] = useState(null);
  const items = query.data?.items ?? [];
  const openItem = items.find((item) => item.vessel.id === openVesselId);
  const emptyKey = items.length === 0 ? 'tracker.board.empty' : 'tracker.board.noMatches';

  const header = query.data && (
    <>
      <BoardBanner board={query.data} />
      {items.length > 0 && (
        <>
          <CountTileRow>
            {Object.entries(BOARD_FILTERS).map(([name, isMatch]) => (
              <CountTile
                key={name}
                tone={FILTER_TONES[name]}
                count={items.filter(isMatch).length}
                label={t(`tracker.board.filters.${name}`)}
                isSelected={name === filterName}
                onPress={() => setFilterName(name === filterName ? null : name)}
              />
            ))}
          </CountTileRow>
          <SearchBox
            label={t('tracker.board.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
        </>
      )}
    </>
  );

  return (
    <ScreenFrame title={t('navigation.Trackers')} leading="menu" trailing={<LivePill />}>
      <ItemList
        query={query}
        items={filterBoardItems(items, filterName, searchText)}
        keyExtractor={(item) => item.vessel.id}
        header={header}
        renderItem={(item) => (
          <VesselRow item={item} onPress={() => setOpenVesselId(item.vessel.id)} />
        )}
        empty={
          <EmptyState
            icon="boat-outline"
            title={t(`${emptyKey}.title`)}
            hint={t(`${emptyKey}.hint`)}
          />
        }
      />
      {openItem && <VesselSheet item={openItem} onClose={() => setOpenVesselId(null)} />}
    </ScreenFrame>
  );
}
