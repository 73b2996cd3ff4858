import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { CountTile, CountTileRow } from '../../../components/CountTile';
import { ItemList } from '../../../components/ItemList';
import { ScreenFrame } from '../../../components/Screen';
import { SearchBox } from '../../../components/SearchBox';
import { BOARD_FILTERS, filterBoardItems } from '../../../domain/trackerBoard';
import { useTimeText } from '../../../hooks/useTimeText';
import { useTrackerBoard } from '../../../hooks/useTracker';
import { EmptyList } from '../components/EmptyList';
import { LivePill } from '../components/LivePill';
import { SplitView, SplitViewRow, useSplitView } from '../components/SplitView';
import { StaleDataBanner } from '../components/StaleDataBanner';
import { VesselPane, VesselDetailsSheet } from './VesselDetails';
import { VesselRow } from './VesselRow';

const FILTER_TONES = { overdue: 'danger', silent: 'warning', reporting: 'success' };

function FeedBanner({ board }) {
  const { t } = useTranslation();
  const { formatShortTime } = useTimeText();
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
  const [sheetVesselId, setSheetVesselId] = useState(null);
  const { openId, openItem } = useSplitView(setSheetVesselId);
  const items = query.data?.items ?? [];
  const paneItem = items.find((item) => item.vessel.id === openId);
  const sheetItem = items.find((item) => item.vessel.id === sheetVesselId);

  const header = query.data && (
    <>
      <FeedBanner board={query.data} />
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
      <StaleDataBanner query={query} />
    </>
  );

  return (
    <ScreenFrame title={t('navigation.Trackers')} leading="menu" trailing={<LivePill />}>
      <SplitView
        detail={paneItem && <VesselPane key={openId} item={paneItem} />}
        placeholder={{
          icon: 'radio-outline',
          title: t('tracker.board.pane.title'),
          hint: t('tracker.board.pane.hint'),
        }}
      >
        <ItemList
          query={query}
          items={filterBoardItems(items, filterName, searchText)}
          keyExtractor={(item) => item.vessel.id}
          header={header}
          renderItem={(item) => (
            <SplitViewRow isOpen={item.vessel.id === openId}>
              <VesselRow item={item} onPress={() => openItem(item.vessel.id)} />
            </SplitViewRow>
          )}
          empty={
            <EmptyList icon="boat-outline" textKey="tracker.board" isFiltered={items.length > 0} />
          }
        />
      </SplitView>
      {sheetItem && <VesselDetailsSheet item={sheetItem} onClose={() => setSheetVesselId(null)} />}
    </ScreenFrame>
  );
}
