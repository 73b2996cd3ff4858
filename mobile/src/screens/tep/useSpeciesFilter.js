import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { filterSpecies, listGroups } from '../../domain/tepSpecies';
import { useReference } from '../../hooks/useReference';

/** Returns a function that names one animal of a group, as in "Sea snake". */
export function useGroupName() {
  const { t } = useTranslation();
  return (group) => t(`submission.tepGroups.${group}`, { defaultValue: group });
}

/** The search text and group (null for all) of a species list, and the species that match. */
export function useSpeciesFilter() {
  const { tepSpecies } = useReference();
  const getGroupName = useGroupName();
  const [searchText, setSearchText] = useState('');
  const [group, setGroup] = useState(null);
  return {
    searchText,
    setSearchText,
    group,
    setGroup,
    groups: listGroups(tepSpecies),
    matches: filterSpecies(tepSpecies, { searchText, group, getGroupName }),
  };
}
