import bundledReference from '../config/bundledReference.json';
import {
  filterSpecies,
  getThreatStatus,
  listGroups,
  listOptionsWithUnsure,
  listPhoneNumbers,
} from './tepSpecies';

const { tepSpecies } = bundledReference;

function findNames(searchText, group = null) {
  const matches = filterSpecies(tepSpecies, { searchText, group, getGroupName: (name) => name });
  return matches.map((species) => species.commonName);
}

test.each([
  ['common name', 'LOGGERHEAD', 'Loggerhead turtle'],
  ['scientific name', 'natator', 'Flatback turtle'],
  ['feature', 'plates overlap', 'Hawksbill turtle'],
  ['name with a typographic apostrophe', 'White’s', "White's seahorse"],
])('a species is found by its %s', (_kind, searchText, expectedName) => {
  expect(findNames(searchText)).toEqual([expectedName]);
});

test('a group narrows a search', () => {
  expect(findNames('humpback', 'whale')).toEqual(['Humpback whale']);
});

test('a group that this release does not know is listed last', () => {
  expect(listGroups([{ group: 'seal' }, { group: 'turtle' }])).toEqual(['turtle', 'seal']);
});

test('each group ends with its "not sure" option', () => {
  const turtle = { caabCode: '1', group: 'turtle' };
  const whale = { caabCode: '2', group: 'whale' };

  expect(listOptionsWithUnsure([turtle, whale])).toEqual([
    turtle,
    { group: 'turtle' },
    whale,
    { group: 'whale' },
  ]);
});

test.each([
  ['Vulnerable', 'Endangered', 'Endangered'],
  ['Critically endangered', 'Endangered', 'Critically endangered'],
  [null, 'Least concern', null],
])('national %s with Queensland %s is %s', (epbcThreatStatus, ncaStatus, expectedStatus) => {
  expect(getThreatStatus({ epbcThreatStatus, ncaStatus })).toBe(expectedStatus);
});

test.each([
  ['Report a death on 1300 130 372.', ['1300 130 372']],
  ['Keep the person still and call 000.', ['000']],
  ['Stay 100 m away.', []],
])('the phone numbers in "%s" are %j', (text, expectedNumbers) => {
  expect(listPhoneNumbers(text)).toEqual(expectedNumbers);
});
