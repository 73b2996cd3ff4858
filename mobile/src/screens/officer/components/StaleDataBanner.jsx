import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { SyncLabel } from '../../../components/SyncLabel';
import { useNow } from '../../../hooks/useNow';
import { useConnection, useRuntime } from '../../../hooks/useRuntime';
import { useTimeText } from '../../../hooks/useTimeText';

/** Shows the age of the data of `query` whenever live updates are not keeping it current. */
export function StaleDataBanner({ query }) {
  const { t } = useTranslation();
  const { clock } = useRuntime();
  const { isConnected, isLive } = useConnection();
  const { formatAge } = useTimeText();
  useNow();
  if (!query.dataUpdatedAt) return null;
  if (isConnected && !query.isRefetchError) return isLive ? null : <SyncLabel query={query} />;

  const key = isConnected ? 'officer.stale.failed' : 'officer.stale.offline';
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      title={t(`${key}.title`)}
      text={t(`${key}.text`, { age: formatAge(clock.toServerMs(query.dataUpdatedAt)) })}
      onPress={isConnected ? () => query.refetch() : undefined}
    />
  );
}
