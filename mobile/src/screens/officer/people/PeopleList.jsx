import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon';
import { ItemList } from '../../../components/ItemList';
import { SearchBox } from '../../../components/SearchBox';
import { Touchable } from '../../../components/Touchable';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { usePeople } from '../../../hooks/usePeople';
import { ChipGroup } from '../components/ChipGroup';
import { EmptyList } from '../components/EmptyList';
import { SplitViewRow } from '../components/SplitView';
import { StaleDataBanner } from '../components/StaleDataBanner';
import { PersonSummary } from './PersonSummary';

const ROLE_FILTERS = [undefined, 'fisher', 'officer'];

export function PeopleList({ openId, onOpen }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [role, setRole] = useState();
  const search = useDebouncedValue(searchText);
  const { query, items } = usePeople({ search, role });

  return (
    <ItemList
      query={query}
      items={items}
      header={
        <>
          <SearchBox label={t('people.search')} value={searchText} onChangeText={setSearchText} />
          <ChipGroup
            label={t('people.role')}
            values={ROLE_FILTERS}
            getLabel={(filter) => t(`people.filters.${filter ?? 'all'}`)}
            selectedValue={role}
            onSelect={setRole}
          />
          <StaleDataBanner query={query} />
        </>
      }
      empty={<EmptyList icon="people-outline" textKey="people" isFiltered={search !== ''} />}
      renderItem={(person) => (
        <SplitViewRow isOpen={person.id === openId}>
          <Touchable onPress={() => onOpen(person.id)} style={styles.row}>
            <PersonSummary person={person} isInList />
            <Icon name="chevron-forward" />
          </Touchable>
        </SplitViewRow>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 12 },
});
