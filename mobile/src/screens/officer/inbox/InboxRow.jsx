import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ChipRow } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { SpacedRow } from '../../../components/SpacedRow';
import { FlagPill } from '../../../components/submission/Flags';
import { useSubmissionDescriber } from '../../../components/submission/useSubmissionDescriber';
import { Touchable } from '../../../components/Touchable';
import { awaitsReview, hasUnreviewedReply } from '../../../domain/inbox';
import { getSubmissionKind } from '../../../domain/submissions';
import { formatClockTime, toBrisbaneDate, toMs } from '../../../domain/time';
import { useNow } from '../../../hooks/useNow';
import { useTimeText } from '../../../hooks/useTimeText';
import { useTheme } from '../../../theme';
import { LandingPill } from '../components/LandingPill';
import { ReviewStatePill } from './ReviewStatePill';

function SelectionMark({ isSelected, isSelectable }) {
  return (
    <View style={styles.mark}>
      {isSelectable && (
        <Icon
          name={isSelected ? 'checkbox' : 'square-outline'}
          color={isSelected ? 'primary' : 'textMuted'}
          size={28}
        />
      )}
    </View>
  );
}

function getPressProps(submission, selection, onOpen) {
  if (!selection.isActive) {
    const onLongPress = awaitsReview(submission)
      ? () => selection.start([submission.id])
      : undefined;
    return { onPress: onOpen, onLongPress };
  }
  return {
    role: 'checkbox',
    'aria-checked': selection.selectedIds.includes(submission.id),
    disabled: !awaitsReview(submission),
    onPress: () => selection.toggle(submission.id),
  };
}

export function InboxRow({ submission, selection, onOpen }) {
  const { isCompact } = useTheme();
  const nowMs = useNow();
  const { formatDay } = useTimeText();
  const { title, icon, summary } = useSubmissionDescriber()(submission);
  const { id, vessel, fisherName, flags, content, receivedAt } = submission;

  const sender = vessel ? `${vessel.name} ${vessel.mark}` : fisherName;
  // Coordinates are too long for a row, and say nothing at a glance.
  const hasSummary = submission.entityType !== 'manual_position_report';
  const isEmergency = getSubmissionKind(submission) === 'emergency';
  const landingInMs = isEmergency ? toMs(content.expectedLandAt) - nowMs : 0;
  const hasStatePill = !awaitsReview(submission) || hasUnreviewedReply(submission);
  const receivedDate = toBrisbaneDate(receivedAt);

  return (
    <Touchable style={styles.row} {...getPressProps(submission, selection, onOpen)}>
      {selection.isActive && (
        <SelectionMark
          isSelected={selection.selectedIds.includes(id)}
          isSelectable={awaitsReview(submission)}
        />
      )}
      {!selection.isActive && !isCompact && (
        <IconTile icon={icon} tone={isEmergency ? 'danger' : 'info'} />
      )}
      <View style={styles.text}>
        <SpacedRow>
          <AppText variant="bodyStrong" style={styles.title}>
            {title}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {receivedDate === toBrisbaneDate(nowMs)
              ? formatClockTime(receivedAt)
              : formatDay(receivedDate)}
          </AppText>
        </SpacedRow>
        <AppText variant="secondary" color="textMuted">
          {hasSummary ? `${sender} · ${summary}` : sender}
        </AppText>
        {(landingInMs > 0 || hasStatePill || flags.length > 0) && (
          <ChipRow style={styles.pills}>
            {landingInMs > 0 && <LandingPill remainingMs={landingInMs} isEmergency />}
            {hasStatePill && <ReviewStatePill submission={submission} />}
            {flags.map((flag) => (
              <FlagPill key={flag} flag={flag} />
            ))}
          </ChipRow>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 12, paddingVertical: 12 },
  mark: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center' },
  text: { flex: 1 },
  title: { flexShrink: 1 },
  pills: { marginTop: 6, gap: 6 },
});
