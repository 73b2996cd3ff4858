import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { getDeliveryDeadlineMs } from '../../domain/deadlines';
import { isExpiringSoon } from '../../domain/eligibility';
import { getSubmissionKind, isUnsent, isWaitingToSend } from '../../domain/submissions';
import { formatCalendarDate } from '../../domain/time';
import { useAuthorities } from '../../hooks/useAuthorities';
import { useNow } from '../../hooks/useNow';
import { useConnection } from '../../hooks/useRuntime';
import { useSubmissions } from '../../hooks/useSubmissions';

/** What is unsent, refused or queried. Each banner opens the outbox. */
export function OutboxBanners() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isConnected } = useConnection();
  const { submissions } = useSubmissions();
  const waitingItems = submissions.filter(isWaitingToSend);

  function renderBanner(textKey, items, bannerProps) {
    if (items.length === 0) return null;
    const namedItem = items.find((item) => getDeliveryDeadlineMs(item) !== null) ?? items[0];
    const values = {
      count: items.length,
      name: t(`submission.kindsInSentence.${getSubmissionKind(namedItem)}`),
    };
    return (
      <Banner
        title={t(`home.${textKey}.title`, {
          ...values,
          context: isConnected ? undefined : 'offline',
        })}
        text={t(`home.${textKey}.text`, values)}
        onPress={() => navigation.navigate('Outbox')}
        {...bannerProps}
      />
    );
  }

  const listInState = (state) => submissions.filter((submission) => submission.state === state);
  return (
    <>
      {renderBanner('failed', listInState('failed'), { tone: 'danger' })}
      {renderBanner('unsent', waitingItems, { tone: 'warning', icon: 'time-outline' })}
      {renderBanner('queried', listInState('queried'), {
        tone: 'warning',
        icon: 'chatbubble-outline',
      })}
      {!isConnected && waitingItems.length === 0 && (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          title={t('home.noSignal')}
          text={t('home.noSignalHint')}
        />
      )}
    </>
  );
}

/** Confirms that the outbox is empty, for a fisher who has lodged something. */
export function OutboxAllClear() {
  const { t } = useTranslation();
  const { submissions } = useSubmissions();
  if (submissions.length === 0 || submissions.some(isUnsent)) return null;
  return <Banner tone="success" title={t('home.allSent')} text={t('home.allSentHint')} />;
}

export function ExpiryBanners() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nowMs = useNow();
  const licences = useAuthorities().query.data?.licences ?? [];
  return licences
    .filter((licence) => isExpiringSoon(licence, nowMs))
    .map(({ id, type, expiry }) => (
      <Banner
        key={id}
        tone="warning"
        icon="id-card-outline"
        text={t(`home.expiry.${type}`, { date: formatCalendarDate(expiry) })}
        onPress={() => navigation.navigate('Authorities')}
      />
    ));
}
