import { useTranslation } from 'react-i18next';
import { ItemList } from '../../components/ItemList';
import { ScreenFrame } from '../../components/Screen';
import { SpeciesCard } from './SpeciesCard';
import { NoMatchingSpecies, SpeciesFilterBar } from './SpeciesFilterBar';
import { useSpeciesFilter } from './useSpeciesFilter';

export function TepGuideScreen({ navigation }) {
  const { t } = useTranslation();
  const filter = useSpeciesFilter();
  return (
    <ScreenFrame title={t('navigation.TepGuide')}>
      <ItemList
        hasOwnCards
        items={filter.matches}
        keyExtractor={(species) => species.caabCode}
        header={<SpeciesFilterBar filter={filter} />}
        empty={<NoMatchingSpecies filter={filter} />}
        renderItem={(species) => (
          <SpeciesCard
            species={species}
            onPress={() => navigation.navigate('TepSpecies', { speciesId: species.caabCode })}
          />
        )}
      />
    </ScreenFrame>
  );
}
