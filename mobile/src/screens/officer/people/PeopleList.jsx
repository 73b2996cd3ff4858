import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../../components/Chip';
import { EmptyState } from '../../../components/EmptyState';
import { Icon } from '../../../components/Icon';
import { ItemList } from '../../../components/ItemList';
import { SearchBox } from '../../../components/SearchBox';
import { Touchable } from '../../../components/Touchable';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { usePeople } from '../../../hooks/usePeople';
import { createThemedStyles } from '../../../theme';
import { StaleDataBanner } from '../admin/StaleDataBanner';
import { PersonSummary } from './PersonSummary';

const ROLE_FILTERS = ['all', 'fisher', 'officer'];

export function PeopleList({ selectedId, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const [roleFilter, setRoleFilter] = useState('all');
  const search = useDebouncedValue(searchText);
  const { query, items } = usePeople({
    search,
    role: roleFilter === 'all' ? undefined : roleFilter,
  });
  const emptyKey = search ? 'people.noMatches' : 'people.noFishers';

  return (
    <ItemList
      query={query}
      items={items}
      extraData={selectedId}
      header={
        <>
          <SearchBox label={t('people.search')} value={searchText} onChangeText={setSearchText} />
          <ChipRow role="radiogroup" aria-label={t('people.role')}>
            {ROLE_FILTERS.map((filter) => (
              <Chip
                key={filter}
                label={t(`people.filters.${filter}`)}
                isSelected={filter === roleFilter}
                onPress={() => setRoleFilter(filter)}
              />
            ))}
          </ChipRow>
          <StaleDataBanner query={query} />
        </>
      }
      empty={
        <EmptyState
          icon="people-outline"
          title={t(`${emptyKey}.title`)}
          hint={t(`${emptyKey}.hint`)}
        />
      }
      renderItem={(person) => (
        <Touchable
          onPress={() => onSelect(person.id)}
          style={[styles.row, person.id === selectedId && styles.selectedRow]}
        >
          <PersonSummary person={person} isInList />
          <Icon name="chevron-forward" />
        </Touchable>
      )}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 12 },
  selectedRow: {
    marginLeft: -16,
    paddingLeft: 12,
    borderLeftWidth: 4,
    borderColor: colors.primary,
  },
}));
