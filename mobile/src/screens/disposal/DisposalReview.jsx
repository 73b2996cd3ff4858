import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { SubmissionContent } from '../../components/submission/SubmissionContent';
import { TripCaption } from '../../components/TripCaption';
import {
  getLandedWeights,
  listBuyerNumbers,
  listSpeciesBalances,
  listUnreportedQuotaSpecies,
} from '../../domain/disposal';
import { listMissingDates } from '../../domain/effortLog';
import { formatCalendarDate } from '../../domain/time';
import { useNow } from '../../hooks/useNow';
import { useReceivers } from '../../hooks/useReceivers';
import { useReference } from '../../hooks/useReference';
import { useWeightListFormatter } from '../../hooks/useWeightListFormatter';

/** The record as it will be sent, under whatever cannot be put right once the trip is closed. */
export function DisposalReview({ operation, record }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reference = useReference();
  const { getReceiverNames, isUnregistered } = useReceivers();
  const formatWeightList = useWeightListFormatter();
  const { lines } = record.content;
  const operationId = operation.id;

  const unassignedLines = listSpeciesBalances(getLandedWeights(operation), lines)
    .filter(({ remainingKg }) => remainingKg > 0)
    .map(({ species, remainingKg }) => ({ species, weightKg: remainingKg }));
  const missingDates = listMissingDates(operation, useNow());
  const unreportedSpecies = listUnreportedQuotaSpecies(operation, reference);

  const warnings = [
    { key: 'unassigned', items: unassignedLines, text: formatWeightList(unassignedLines) },
    {
      key: 'missingDays',
      items: missingDates.map((date) => formatCalendarDate(date)),
      onPress: () => navigation.navigate('CatchLog', { operationId }),
    },
    {
      key: 'unreported',
      items: unreportedSpecies.map(reference.getSpeciesName),
      onPress: () => navigation.navigate('QuotaNotice', { kind: 'weight', operationId }),
    },
    { key: 'unregistered', items: listBuyerNumbers(lines).filter(isUnregistered) },
  ].filter(({ items }) => items.length > 0);

  return (
    <>
      <TripCaption operation={operation} />
      {warnings.map(({ key, items, text = items.join(', '), onPress }) => (
        <Banner
          key={key}
          tone="warning"
          title={t(`disposal.warnings.${key}`, { count: items.length })}
          text={text}
          onPress={onPress}
        />
      ))}
      <SubmissionContent
        submission={{ ...record, content: { lines, receiverNames: getReceiverNames(lines) } }}
      />
      <Banner icon="lock-closed-outline" text={t('disposal.closesTrip')} />
    </>
  );
}
