import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatClockTime } from '../domain/time';
import { listTimelineDays } from '../domain/tripSummary';
import { useTimeText } from '../hooks/useTimeText';
import { createThemedStyles } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { ChipRow } from './Chip';
import { IconTile } from './IconTile';
import { SpacedRow } from './SpacedRow';
import { StatusPill } from './StatusPill';
import { STATE_APPEARANCES, SubmissionStatePill } from './submission/SubmissionStatePill';
import { useSubmissionDescriber } from './submission/useSubmissionDescriber';
import { Touchable } from './Touchable';

function TimelineEntry({ submission, isReplaced, isLast, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, icon, summary } = useSubmissionDescriber()(submission);
  const { state, submittedAt, receiptNo } = submission;
  return (
    <Touchable onPress={onPress} style={styles.entry}>
      <View style={styles.rail}>
        <IconTile icon={icon} tone={isReplaced ? 'neutral' : STATE_APPEARANCES[state].tone} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.text, !isLast && styles.spacedText]}>
        <SpacedRow>
          <AppText variant="bodyStrong" color={isReplaced ? 'textMuted' : 'text'}>
            {title}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {formatClockTime(submittedAt)}
          </AppText>
        </SpacedRow>
        <AppText variant="secondary" color="textMuted">
          {summary}
        </AppText>
        <ChipRow style={styles.pills}>
          <SubmissionStatePill state={state} />
          {isReplaced && <StatusPill tone="neutral" icon="repeat" label={t('trips.replaced')} />}
          {Boolean(receiptNo) && (
            <AppText variant="note" color="textMuted">
              {receiptNo}
            </AppText>
          )}
        </ChipRow>
      </View>
    </Touchable>
  );
}

/** Every submission of `operation` with its state and receipt number, oldest first, by day. */
export function TripTimeline({ operation, onOpenSubmission }) {
  const styles = useStyles();
  const { formatDay } = useTimeText();
  return (
    <Card style={styles.card}>
      {listTimelineDays(operation).map(({ date, entries }) => (
        <View key={date}>
          <AppText variant="label" color="info" role="heading" style={styles.day}>
            {formatDay(date)}
          </AppText>
          {entries.map(({ submission, isReplaced }, index) => (
            <TimelineEntry
              key={submission.id}
              submission={submission}
              isReplaced={isReplaced}
              isLast={index === entries.length - 1}
              onPress={() => onOpenSubmission(submission)}
            />
          ))}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 20 },
  day: { marginBottom: 8 },
  entry: { flexDirection: 'row', gap: 12 },
  rail: { alignItems: 'center' },
  connector: { flex: 1, width: 2, marginVertical: 4, backgroundColor: colors.divider },
  text: { flex: 1 },
  spacedText: { paddingBottom: 16 },
  pills: { marginTop: 6 },
}));
