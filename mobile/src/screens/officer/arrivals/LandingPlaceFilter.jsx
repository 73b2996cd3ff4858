import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerButton } from '../../../components/InputFrame';
import { PickerSheet } from '../../../components/PickerSheet';

// A landing place's name is never empty.
const ALL_PLACES_VALUE = '';

/** Chooses one of the `landingPlaces` that expect a boat. `value` is null for all of them. */
export function LandingPlaceFilter({ landingPlaces, value, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const totalCount = landingPlaces.reduce((total, place) => total + place.arrivalCount, 0);
  const options = [
    {
      value: ALL_PLACES_VALUE,
      label: t('arrivals.allPlaces'),
      hint: t('arrivals.boats', { count: totalCount }),
    },
    ...landingPlaces.map(({ name, arrivalCount }) => ({
      value: name,
      label: name,
      hint: t('arrivals.boats', { count: arrivalCount }),
    })),
  ];
  return (
    <>
      <PickerButton
        label={t('submission.labels.landingPlace')}
        icon="location-outline"
        valueText={value ?? t('arrivals.allPlaces')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={t('submission.labels.landingPlace')}
          options={options}
          value={value ?? ALL_PLACES_VALUE}
          onSelect={(name) => onChange(name === ALL_PLACES_VALUE ? null : name)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
