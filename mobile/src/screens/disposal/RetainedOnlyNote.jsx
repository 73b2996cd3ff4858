import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { listRetainedOnlyLines } from '../../domain/disposal';
import { useWeightListFormatter } from '../../hooks/useWeightListFormatter';

/** Explains why a species that is only on a retained fish notice has no card. */
export function RetainedOnlyNote({ operation }) {
  const { t } = useTranslation();
  const formatWeightList = useWeightListFormatter();
  const lines = listRetainedOnlyLines(operation);
  if (lines.length === 0) return null;
  return (
    <Banner
      icon="snow-outline"
      title={t('disposal.retainedOnly.title', { weights: formatWeightList(lines) })}
      text={t('disposal.retainedOnly.text')}
    />
  );
}
