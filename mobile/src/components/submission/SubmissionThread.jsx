import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTimeText } from '../../hooks/useTimeText';
import { createThemedStyles } from '../../theme';
import { AppText } from '../AppText';
import { ListRow, RowCard } from '../ListRow';

const EVENT_APPEARANCES = {
  acknowledged: { tone: 'success', icon: 'checkmark-done' },
  queried: { tone: 'warning', icon: 'chatbubble-outline' },
  replied: { tone: 'info', icon: 'arrow-undo-outline' },
};

/** The text of a query or a reply. */
export function NoteBox({ text }) {
  const styles = useStyles();
  return (
    <View style={styles.note}>
      <AppText>{text}</AppText>
    </View>
  );
}

/** The acknowledgements, queries and replies of a submission, oldest first. */
export function SubmissionThread({ events }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDayAndTime } = useTimeText();
  return (
    <RowCard>
      {events.map((event, index) => (
        <View key={index} style={Boolean(event.note) && styles.eventWithNote}>
          <ListRow
            {...EVENT_APPEARANCES[event.kind]}
            title={t(`submission.events.${event.kind}`, { name: event.actorName })}
            subtitle={formatDayAndTime(event.at)}
          />
          {Boolean(event.note) && <NoteBox text={event.note} />}
        </View>
      ))}
    </RowCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  note: { padding: 12, borderRadius: 8, backgroundColor: colors.background },
  eventWithNote: { paddingBottom: 12 },
}));
