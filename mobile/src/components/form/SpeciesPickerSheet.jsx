import { useTranslation } from 'react-i18next';
import { groupSpeciesForTrip } from '../../domain/speciesGroups';
import { useOperations } from '../../hooks/useOperations';
import { useQuota } from '../../hooks/useQuota';
import { useReference } from '../../hooks/useReference';
import { PickerSheet } from '../PickerSheet';

/** Offers every species but `excludedCodes`, those likeliest on `operation` first. */
export function SpeciesPickerSheet({ operation, excludedCodes = [], onSelect, onClose }) {
  const { t } = useTranslation();
  const reference = useReference();
  const { operations } = useOperations();
  const { units } = useQuota();
  const speciesByGroup = groupSpeciesForTrip({
    species: reference.species.filter(({ caabCode }) => !excludedCodes.includes(caabCode)),
    operation,
    operations,
    quotaUnits: units,
  });
  const options = Object.entries(speciesByGroup).flatMap(([group, speciesList]) =>
    speciesList.map((species) => ({
      value: species.caabCode,
      label: species.commonName,
      hint: species.scientificName,
      section: t(`fields.speciesGroups.${group}`),
    })),
  );
  return (
    <PickerSheet
      title={t('fields.species')}
      options={options}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
