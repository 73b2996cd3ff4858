import { useTranslation } from 'react-i18next';
import { HEADER_MAX_TEXT_SCALE } from '../../../components/ScreenHeader';
import { StatusPill } from '../../../components/StatusPill';
import { useConnection } from '../../../hooks/useRuntime';

const APPEARANCES = {
  live: { tone: 'success', icon: 'pulse' },
  connecting: { tone: 'neutral', icon: 'sync-outline' },
  offline: { tone: 'warning', icon: 'cloud-offline-outline' },
};

function getLiveStatus({ isConnected, isLive }) {
  if (!isConnected) return 'offline';
  return isLive ? 'live' : 'connecting';
}

/** For the header of a tab: whether changes appear by themselves. */
export function LivePill() {
  const { t } = useTranslation();
  const status = getLiveStatus(useConnection());
  return (
    <StatusPill
      {...APPEARANCES[status]}
      label={t(`officer.live.${status}`)}
      maxScale={HEADER_MAX_TEXT_SCALE}
    />
  );
}
