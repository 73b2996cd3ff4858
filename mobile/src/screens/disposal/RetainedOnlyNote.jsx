import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { listRetainedOnlyLines } from '../../domain/disposal';
import { formatKg } from '../../domain/numbers';
import { useReference } from '../../hooks/useReference';

/** Explains why a species that is only on a retained fish notice has no card. */
export function RetainedOnlyNote({ operation }) {
  const { t } = useTranslation();
  const { getSpeciesName } = useReference();
  const lineTexts = listRetainedOnlyLines(operation).map(
    ({ species, weightKg }) => `${getSpeciesName(species)} ${formatKg(weightKg)}`,
  );
  if (lineTexts.length === 0) return null;
  return (
    <Banner
      icon="snow-outline"
      title={t('disposal.retainedOnly.title', { weights: lineTexts.join(', ') })}
      text={t('disposal.retainedOnly.text')}
    />
  );
}
