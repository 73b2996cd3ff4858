import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';

/** The i18n key `textKey` has the children `empty` and `noMatches`, each with a title and hint. */
export function EmptyList({ icon, textKey, isFiltered }) {
  const { t } = useTranslation();
  const key = isFiltered ? `${textKey}.noMatches` : `${textKey}.empty`;
  return (
    <EmptyState
      icon={isFiltered ? 'search-outline' : icon}
      title={t(`${key}.title`)}
      hint={t(`${key}.hint`)}
    />
  );
}
