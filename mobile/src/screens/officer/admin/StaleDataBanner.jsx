import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { SyncLabel } from '../../../components/SyncLabel';
import { useConnection } from '../../../hooks/useRuntime';

/** Says that `query` shows data from before the connection was lost or a refresh failed. */
export function StaleDataBanner({ query }) {
  const { t } = useTranslation();
  const { isConnected } = useConnection();
  if (query.data === undefined || (isConnected && !query.isRefetchError)) return null;
  return (
    <>
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        title={t('admin.stale.title')}
        text={t('admin.stale.text')}
      />
      <SyncLabel query={query} />
    </>
  );
}
