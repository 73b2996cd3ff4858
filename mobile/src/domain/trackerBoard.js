import { matchesSearch } from './search';

/** The board's count tiles, each with the test that its vessels pass. */
export const BOARD_FILTERS = {
  overdue: (item) => item.isOverdue,
  silent: (item) => item.state !== 'reporting',
  reporting: (item) => item.state === 'reporting',
};

/** `filterName` is a key of `BOARD_FILTERS`, or null for every vessel. */
export function filterBoardItems(items, filterName, searchText) {
  return items
    .filter((item) => filterName === null || BOARD_FILTERS[filterName](item))
    .filter(({ vessel, fisherName, licenceNumber, trackerId }) =>
      matchesSearch(searchText, [vessel.name, vessel.mark, fisherName, licenceNumber, trackerId]),
    );
}
