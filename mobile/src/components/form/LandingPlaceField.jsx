import { useTranslation } from 'react-i18next';
import { listPlacesByDistance } from '../../domain/landingPlaces';
import { listRecentLandingPlaces } from '../../domain/operations';
import { useOperations } from '../../hooks/useOperations';
import { useReference } from '../../hooks/useReference';
import { SelectField } from './SelectField';

const MAX_RECENT_PLACE_COUNT = 5;

/**
 * A listed landing place or a typed one. Up to `quickCount` are also offered as chips: recent ones,
 * then those nearest to `currentPlace`, the place that the fisher is changing.
 */
export function LandingPlaceField({ quickCount = 0, currentPlace, ...fieldProps }) {
  const { t } = useTranslation();
  const { landingPlaces } = useReference();
  const { operations } = useOperations();
  const recentPlaces = listRecentLandingPlaces(operations).slice(0, MAX_RECENT_PLACE_COUNT);
  const otherPlaces = landingPlaces
    .map((place) => place.name)
    .filter((name) => !recentPlaces.includes(name));
  const nearbyPlaces = currentPlace ? listPlacesByDistance(landingPlaces, currentPlace) : [];
  const likelyPlaces = [...new Set([...recentPlaces, ...nearbyPlaces])];
  const buildOptions = (names, section) =>
    names.map((name) => ({ value: name, label: name, section }));

  return (
    <SelectField
      icon="location-outline"
      options={[
        ...buildOptions(recentPlaces, t('fields.recent')),
        ...buildOptions(otherPlaces, t('fields.allPlaces')),
      ]}
      quickValues={likelyPlaces.filter((name) => name !== currentPlace).slice(0, quickCount)}
      buildTypedOption={(text) => ({ value: text, label: text, section: t('fields.otherPlace') })}
      {...fieldProps}
    />
  );
}
