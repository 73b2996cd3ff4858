import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Chip, ChipRow } from '../../components/Chip';
import { ListRow, RowCard } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { StatusPill } from '../../components/StatusPill';
import { SUBMISSION_ICONS } from '../../components/submission/submissionIcons';
import { SubmissionRow } from '../../components/submission/SubmissionRow';
import { TripCaption } from '../../components/TripCaption';
import { STATUSES_BY_KIND } from '../../domain/quotaNotice';
import { toBrisbaneDate } from '../../domain/time';
import { getNextAction, listOpenOperations } from '../../domain/tripProgress';
import { useOperations } from '../../hooks/useOperations';
import { useReference } from '../../hooks/useReference';
import { useTimeText } from '../../hooks/useTimeText';
import { ReadOnlyBanner } from '../home/ReadOnlyBanner';

const NOTICE_STATUSES = { ...STATUSES_BY_KIND, amending_notice: ['active'] };
const NOTICE_TYPES = ['pre_trip_notice', 'quota_notice', 'amending_notice'];

function NoticeKindRow({ kind, operation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reference = useReference();
  const { formatShortTime } = useTimeText();
  const isAvailable = NOTICE_STATUSES[kind].includes(operation?.status);
  const nextAction = isAvailable ? getNextAction(operation, reference) : null;
  const isDue = nextAction?.step === kind;
  const availableTone = kind === 'emergency' ? 'danger' : 'info';

  function getSubtitle() {
    if (!isAvailable) return t(operation ? 'notices.alreadyLanded' : 'notices.needsTrip');
    if (!isDue || !nextAction.deadlineMs) return t(`notices.uses.${kind}`);
    return t('notices.dueBy', { time: formatShortTime(nextAction.deadlineMs) });
  }

  function openForm() {
    const operationId = operation?.id;
    if (kind === 'amending_notice') navigation.navigate('AmendingNotice', { operationId });
    else navigation.navigate('QuotaNotice', { kind, operationId });
  }

  return (
    <ListRow
      icon={SUBMISSION_ICONS[kind]}
      tone={isAvailable ? availableTone : 'neutral'}
      title={t(`submission.kinds.${kind}`)}
      subtitle={getSubtitle()}
      status={isDue && <StatusPill tone="warning" icon="alarm-outline" label={t('notices.due')} />}
      onPress={openForm}
    />
  );
}

function TripNotices({ operation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const notices = operation.submissions.filter(({ entityType }) =>
    NOTICE_TYPES.includes(entityType),
  );
  return (
    <>
      <SectionTitle>{t('notices.thisTrip')}</SectionTitle>
      <RowCard>
        {notices.reverse().map((notice) => (
          <SubmissionRow
            key={notice.id}
            submission={notice}
            onPress={() => navigation.navigate('SubmissionDetail', { submissionId: notice.id })}
          />
        ))}
      </RowCard>
    </>
  );
}

export function NoticesScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDay } = useTimeText();
  const { query, operations } = useOperations();
  const [chosenId, setChosenId] = useState(null);
  const openOperations = listOpenOperations(operations);
  const operation = openOperations.find(({ id }) => id === chosenId) ?? openOperations[0];

  return (
    <Screen title={t('navigation.Notices')} leading="menu" onRefresh={query.refetch}>
      <ReadOnlyBanner />
      {openOperations.length === 1 && <TripCaption operation={operation} />}
      {openOperations.length > 1 && (
        <ChipRow role="radiogroup">
          {openOperations.map(({ id, vesselName, departAt }) => (
            <Chip
              key={id}
              label={`${vesselName} · ${formatDay(toBrisbaneDate(departAt))}`}
              isSelected={id === operation.id}
              onPress={() => setChosenId(id)}
            />
          ))}
        </ChipRow>
      )}
      {!operation && query.data && (
        <Banner
          icon="boat-outline"
          title={t('notices.noTrip')}
          text={t('notices.noTripHint')}
          onPress={() => navigation.navigate('PreTripNotice')}
        />
      )}
      <RowCard>
        {Object.keys(NOTICE_STATUSES).map((kind) => (
          <NoticeKindRow key={kind} kind={kind} operation={operation} />
        ))}
      </RowCard>
      {operation && <TripNotices operation={operation} />}
    </Screen>
  );
}
