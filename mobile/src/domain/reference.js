function buildLookup(rows, keyName) {
  const rowsByKey = new Map(rows.map((row) => [row[keyName], row]));
  return (key) => rowsByKey.get(key);
}

/**
 * Adds lookups to the reference data. A `find` function returns undefined for an unknown code.
 * @param {import('../services/api/schema').components['schemas']['ReferenceReply']} data
 */
export function indexReference(data) {
  const findSpecies = buildLookup(data.species, 'caabCode');
  return {
    ...data,
    findSpecies,
    findSymbol: buildLookup(data.symbols, 'symbol'),
    findFishery: buildLookup(data.fisheries, 'code'),
    findQuotaCategory: buildLookup(data.quotaCategories, 'code'),
    findTepSpecies: buildLookup(data.tepSpecies, 'caabCode'),
    // A stored record can name a species that was since removed from the reference data.
    getSpeciesName: (caabCode) => findSpecies(caabCode)?.commonName ?? caabCode,
  };
}
