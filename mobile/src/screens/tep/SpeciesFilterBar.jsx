import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { SearchBox } from '../../components/SearchBox';
import { useGroupName } from './useSpeciesFilter';

/** The controls of a `useSpeciesFilter`, for a parent with 16 of side padding. */
export function SpeciesFilterBar({ filter }) {
  const { t } = useTranslation();
  const getGroupName = useGroupName();
  return (
    <>
      <SearchBox
        label={t('tep.filter.search')}
        value={filter.searchText}
        onChangeText={filter.setSearchText}
      />
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('tep.filter.group')}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.chips}
      >
        {[null, ...filter.groups].map((group) => (
          <Chip
            key={String(group)}
            label={group === null ? t('tep.filter.all') : getGroupName(group)}
            isSelected={group === filter.group}
            onPress={() => filter.setGroup(group)}
          />
        ))}
      </ScrollView>
    </>
  );
}

export function NoMatchingSpecies({ filter }) {
  const { t } = useTranslation();
  function clearFilter() {
    filter.setSearchText('');
    filter.setGroup(null);
  }
  return (
    <EmptyState icon="search-outline" title={t('tep.filter.noMatches')} hint={t('tep.filter.hint')}>
      <Button variant="outline" label={t('tep.filter.clear')} onPress={clearFilter} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -16 },
  chips: { gap: 8, paddingHorizontal: 16 },
});
