import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { listOptionsWithUnsure } from '../../domain/tepSpecies';
import { NoMatchingSpecies, SpeciesFilterBar } from './SpeciesFilterBar';
import { SpeciesRow } from './SpeciesRow';
import { useGroupName, useSpeciesFilter } from './useSpeciesFilter';

/** Calls `onSelect` with a species of the guide, or with only `{ group }` for "not sure". */
export function AnimalPickerSheet({ onSelect, onClose }) {
  const { t } = useTranslation();
  const filter = useSpeciesFilter();
  const getGroupName = useGroupName();

  function renderOption({ item }) {
    const selectItem = () => onSelect(item);
    return item.caabCode ? (
      <SpeciesRow species={item} subtitle={item.features[0]} onPress={selectItem} />
    ) : (
      <ListRow
        icon="help-outline"
        title={t('submission.unsureSpecies', { group: getGroupName(item.group) })}
        onPress={selectItem}
      />
    );
  }

  return (
    <Sheet title={t('tep.report.pickerTitle')} onClose={onClose} isFullHeight>
      <SpeciesFilterBar filter={filter} />
      <FlashList
        // A new list for each group starts at the top.
        key={filter.group}
        data={listOptionsWithUnsure(filter.matches)}
        keyExtractor={(item) => item.caabCode ?? item.group}
        getItemType={(item) => (item.caabCode ? 'species' : 'group')}
        renderItem={renderOption}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<NoMatchingSpecies filter={filter} />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </Sheet>
  );
}
