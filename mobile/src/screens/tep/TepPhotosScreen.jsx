import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { ChipRow } from '../../components/Chip';
import { ItemList } from '../../components/ItemList';
import { ScreenFrame } from '../../components/Screen';
import { StatusPill } from '../../components/StatusPill';
import { useTepPhotos } from '../../hooks/useTepPhotos';
import { PhotoSheet } from './PhotoSheet';
import { NoMatchingSpecies, SpeciesFilterBar } from './SpeciesFilterBar';
import { SpeciesRow } from './SpeciesRow';
import { useSpeciesFilter } from './useSpeciesFilter';

function PictureKindPill({ hasPhoto }) {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {hasPhoto ? (
        <StatusPill tone="success" icon="camera-outline" label={t('tep.photos.photo')} />
      ) : (
        <StatusPill tone="neutral" icon="brush-outline" label={t('tep.photos.illustration')} />
      )}
    </ChipRow>
  );
}

export function TepPhotosScreen() {
  const { t } = useTranslation();
  const filter = useSpeciesFilter();
  const { query, findPhotoPath } = useTepPhotos();
  const [openSpecies, setOpenSpecies] = useState(null);
  const hasPhoto = (species) => findPhotoPath(species.caabCode) !== null;

  const header = (
    <>
      <AppText variant="secondary" color="textMuted">
        {t('tep.photos.introduction')}
      </AppText>
      <SpeciesFilterBar filter={filter} />
    </>
  );
  return (
    <ScreenFrame title={t('tep.photos.title')}>
      <ItemList
        query={query}
        items={query.data ? filter.matches : []}
        keyExtractor={(species) => species.caabCode}
        header={header}
        empty={<NoMatchingSpecies filter={filter} />}
        renderItem={(species) => (
          <SpeciesRow species={species} onPress={() => setOpenSpecies(species)}>
            <PictureKindPill hasPhoto={hasPhoto(species)} />
          </SpeciesRow>
        )}
      />
      {openSpecies && (
        <PhotoSheet
          species={openSpecies}
          hasPhoto={hasPhoto(openSpecies)}
          onClose={() => setOpenSpecies(null)}
        />
      )}
    </ScreenFrame>
  );
}
