import { useTranslation } from 'react-i18next';
import { CountTile, CountTileRow } from '../../../components/CountTile';
import {
  areFiltersEqual,
  EMPTY_FILTERS,
  FILTERS_BY_COUNT_NAME,
  MAX_INBOX_COUNT,
} from '../../../domain/inbox';

const TONE_BY_COUNT_NAME = { emergency: 'danger', flagged: 'warning', toReview: 'info' };

function formatCappedCount(count) {
  return count >= MAX_INBOX_COUNT ? `${MAX_INBOX_COUNT - 1}+` : count;
}

/** A tile filters the inbox to what it counts, and a second press clears the filters. */
export function InboxCountTiles({ counts, filters, onChangeFilters }) {
  const { t } = useTranslation();
  return (
    <CountTileRow>
      {Object.entries(FILTERS_BY_COUNT_NAME).map(([name, tileFilters]) => {
        const isSelected = areFiltersEqual(filters, tileFilters);
        return (
          <CountTile
            key={name}
            tone={TONE_BY_COUNT_NAME[name]}
            count={formatCappedCount(counts?.[name])}
            label={t(`inbox.counts.${name}`)}
            isSelected={isSelected}
            onPress={() => onChangeFilters(isSelected ? EMPTY_FILTERS : tileFilters)}
          />
        );
      })}
    </CountTileRow>
  );
}
