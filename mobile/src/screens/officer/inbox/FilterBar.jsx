import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { SearchBox } from '../../../components/SearchBox';
import { listActiveFilterNames } from '../../../domain/inbox';
import { useTimeText } from '../../../hooks/useTimeText';
import { FilterSheet } from './FilterSheet';
import { useFilterOptions } from './useFilterOptions';

/** The search box, the filter button and a chip for each active filter, then `children`. */
export function FilterBar({ filters, onChangeFilters, searchText, onChangeSearchText, children }) {
  const { t } = useTranslation();
  const { formatDay } = useTimeText();
  const options = useFilterOptions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const activeNames = listActiveFilterNames(filters);

  function describeFilter(name) {
    const value = filters[name];
    if (options[name])
      return options[name].find((option) => option.value === value)?.label ?? value;
    return t(`inbox.filters.chips.${name}`, { day: formatDay(value, { isMidSentence: true }) });
  }

  return (
    <>
      <SearchBox
        label={t('inbox.search')}
        value={searchText}
        onChangeText={onChangeSearchText}
        trailing={
          <IconButton
            icon="options-outline"
            label={t('inbox.filters.title')}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      {(activeNames.length > 0 || searchText !== '') && (
        <ChipRow>
          {activeNames.map((name) => (
            <Chip
              key={name}
              icon="close"
              label={describeFilter(name)}
              aria-label={t('inbox.filters.remove', { filter: describeFilter(name) })}
              onPress={() => onChangeFilters({ ...filters, [name]: '' })}
            />
          ))}
          {children}
        </ChipRow>
      )}
      {isSheetOpen && (
        <FilterSheet
          filters={filters}
          onApply={onChangeFilters}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
