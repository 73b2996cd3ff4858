import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../components/form/FormField';
import { PickerButton } from '../../components/InputFrame';
import { toAnimalValue } from '../../domain/tepReport';
import { useReference } from '../../hooks/useReference';
import { AnimalPickerSheet } from './AnimalPickerSheet';
import { SpeciesCard } from './SpeciesCard';
import { useGroupName } from './useSpeciesFilter';

/** The form value `animal`. A chosen species is shown as its card, so that it can be checked. */
export function AnimalField() {
  const { t } = useTranslation();
  const { findTepSpecies } = useReference();
  const getGroupName = useGroupName();
  const { field, fieldState } = useController({ name: 'animal' });
  const [isOpen, setIsOpen] = useState(false);
  const label = t('submission.labels.animal');
  const animal = field.value;
  const species = findTepSpecies(animal?.speciesId);
  const unsureText = animal && t('submission.unsureSpecies', { group: getGroupName(animal.group) });

  function selectAnimal(option) {
    field.onChange(toAnimalValue(option));
    setIsOpen(false);
  }

  return (
    <FormField
      label={label}
      hint={animal ? undefined : t('tep.report.animalHint')}
      error={fieldState.error}
      below={species && <SpeciesCard species={species} />}
    >
      <PickerButton
        label={label}
        icon="search-outline"
        valueText={species?.commonName ?? unsureText}
        placeholder={t('tep.report.animalPlaceholder')}
        hasError={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <AnimalPickerSheet onSelect={selectAnimal} onClose={() => setIsOpen(false)} />}
    </FormField>
  );
}
