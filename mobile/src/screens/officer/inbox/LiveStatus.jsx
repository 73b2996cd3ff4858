import { useTranslation } from 'react-i18next';
import { HEADER_MAX_TEXT_SCALE } from '../../../components/ScreenHeader';
import { StatusPill } from '../../../components/StatusPill';
import { SyncLabel } from '../../../components/SyncLabel';
import { useConnection } from '../../../hooks/useRuntime';

const APPEARANCES = {
  live: { tone: 'success', icon: 'pulse' },
  connecting: { tone: 'neutral', icon: 'sync-outline' },
  offline: { tone: 'warning', icon: 'cloud-offline-outline' },
};

function useLiveStatus() {
  const { isConnected, isLive } = useConnection();
  if (!isConnected) return 'offline';
  return isLive ? 'live' : 'connecting';
}

/** For a header: whether changes appear by themselves. */
export function LivePill() {
  const { t } = useTranslation();
  const status = useLiveStatus();
  return (
    <StatusPill
      {...APPEARANCES[status]}
      label={t(`inbox.live.${status}`)}
      maxScale={HEADER_MAX_TEXT_SCALE}
    />
  );
}

/** The age of the query's data, shown only while that data may be out of date. */
export function StaleDataLabel({ query }) {
  const isCurrent = useLiveStatus() === 'live' && !query.isError;
  return isCurrent ? null : <SyncLabel query={query} />;
}
