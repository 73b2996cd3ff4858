import { matchesSearch } from './search';

/** In the order of the guide. */
const GROUPS = [
  'turtle',
  'sea_snake',
  'sawfish',
  'shark_ray',
  'dolphin',
  'dugong',
  'whale',
  'seabird',
  'crocodile',
  'syngnathid',
  'fish',
];
/** Most threatened first. */
const THREAT_STATUSES = ['Critically endangered', 'Endangered', 'Vulnerable'];
const PHONE_NUMBER_PATTERN = /\b1[38]00 \d{3} \d{3}\b|\b000\b/g;

/** Returns the groups that `speciesList` has. Groups that this release does not know come last. */
export function listGroups(speciesList) {
  const presentGroups = speciesList.map((species) => species.group);
  return [...new Set([...GROUPS, ...presentGroups])].filter((group) =>
    presentGroups.includes(group),
  );
}

/** Returns the species of `group` (null for all) that match `searchText`, by group and name. */
export function filterSpecies(speciesList, { searchText, group, getGroupName }) {
  const groups = listGroups(speciesList);
  return speciesList
    .filter((species) => group === null || species.group === group)
    .filter((species) =>
      matchesSearch(searchText, [
        species.commonName,
        species.scientificName,
        getGroupName(species.group),
        ...species.features,
      ]),
    )
    .sort(
      (first, second) =>
        groups.indexOf(first.group) - groups.indexOf(second.group) ||
        first.commonName.localeCompare(second.commonName),
    );
}

/** Returns the more serious of the national and Queensland statuses, or null if not threatened. */
export function getThreatStatus({ epbcThreatStatus, ncaStatus }) {
  return THREAT_STATUSES.find((status) => [epbcThreatStatus, ncaStatus].includes(status)) ?? null;
}

/** Returns `speciesList` by group, each group followed by its "not sure" option, `{ group }`. */
export function listOptionsWithUnsure(speciesList) {
  return listGroups(speciesList).flatMap((group) => [
    ...speciesList.filter((species) => species.group === group),
    { group },
  ]);
}

/** Returns the hotline and emergency numbers that `text` names. */
export function listPhoneNumbers(text) {
  return [...new Set(text.match(PHONE_NUMBER_PATTERN))];
}
