import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { ItemList } from '../../components/ItemList';
import { ListRow } from '../../components/ListRow';
import { ScreenFrame } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { SpacedRow } from '../../components/SpacedRow';
import { StatusPill } from '../../components/StatusPill';
import { SUBMISSION_ICONS } from '../../components/submission/submissionIcons';
import { SubmissionStatePill } from '../../components/submission/SubmissionStatePill';
import { SyncLabel } from '../../components/SyncLabel';
import { formatKg } from '../../domain/numbers';
import { toBrisbaneDate } from '../../domain/time';
import { useNow } from '../../hooks/useNow';
import { useQuotaHistory } from '../../hooks/useQuotaHistory';
import { useUserScope } from '../../hooks/useRuntime';
import { useTimeText } from '../../hooks/useTimeText';
import { QuotaUnitCard } from './QuotaUnitCard';
import { SeasonChart } from './SeasonChart';

function HistoryRow({ entry, onPress }) {
  const { t } = useTranslation();
  const { user } = useUserScope();
  const { formatDay } = useTimeText();
  const { kind, state, weightKg, balanceKg, isSuperseded, fisherName } = entry;
  const details = [
    formatDay(entry.countedOn),
    balanceKg !== undefined &&
      !isSuperseded &&
      t('quota.history.balance', { weight: formatKg(balanceKg) }),
    fisherName !== user.displayName && fisherName,
  ];
  return (
    <ListRow
      icon={SUBMISSION_ICONS[kind]}
      tone={isSuperseded ? 'neutral' : 'info'}
      title={t(`submission.kinds.${kind}`)}
      subtitle={details.filter(Boolean).join(' · ')}
      status={
        <AppText variant="bodyStrong" color={isSuperseded ? 'textMuted' : 'text'}>
          {formatKg(weightKg)}
        </AppText>
      }
      onPress={onPress}
    >
      {state && <SubmissionStatePill state={state} />}
      {isSuperseded && (
        <StatusPill tone="neutral" icon="create-outline" label={t('quota.history.superseded')} />
      )}
    </ListRow>
  );
}

export function QuotaHistoryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { query, unit, entries, syncedEntries } = useQuotaHistory(route.params.unitId);
  const today = toBrisbaneDate(useNow());
  const chartEntries = syncedEntries.filter((entry) => !entry.isSuperseded).reverse();

  const header = unit && (
    <>
      <QuotaUnitCard unit={unit} />
      {chartEntries.length > 0 && <SeasonChart unit={unit} entries={chartEntries} today={today} />}
      <SpacedRow>
        <SectionTitle>{t('quota.history.notices')}</SectionTitle>
        <SyncLabel query={query} />
      </SpacedRow>
    </>
  );

  return (
    <ScreenFrame title={t('quota.history.title')}>
      <ItemList
        query={query}
        header={header}
        items={entries}
        keyExtractor={(entry) => entry.submissionId}
        renderItem={(entry) => (
          <HistoryRow
            entry={entry}
            onPress={() =>
              navigation.navigate('SubmissionDetail', { submissionId: entry.submissionId })
            }
          />
        )}
        empty={
          <EmptyState
            icon="scale-outline"
            title={t('quota.history.empty')}
            hint={t('quota.history.emptyHint')}
          />
        }
      />
    </ScreenFrame>
  );
}
