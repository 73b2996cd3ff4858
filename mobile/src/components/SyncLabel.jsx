import { useTranslation } from 'react-i18next';
import { useNow } from '../hooks/useNow';
import { useRuntime } from '../hooks/useRuntime';
import { useTimeText } from '../hooks/useTimeText';
import { AppText } from './AppText';

/** Says how old the query's data is. */
export function SyncLabel({ query }) {
  const { t } = useTranslation();
  const { clock } = useRuntime();
  const { formatAge } = useTimeText();
  useNow();
  if (!query.dataUpdatedAt) return null;
  return (
    <AppText variant="secondary" color="textMuted">
      {t('common.synced', { age: formatAge(clock.toServerMs(query.dataUpdatedAt)) })}
    </AppText>
  );
}
