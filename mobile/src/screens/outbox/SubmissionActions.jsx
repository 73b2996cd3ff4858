import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { canCorrect } from '../../domain/operations';
import { isWaitingToSend } from '../../domain/submissions';
import { useOutboxItems, useRuntime } from '../../hooks/useRuntime';
import { ArchiveButton } from './ArchiveButton';

/** Returns the route that reopens the form of the failed `item`. */
export function getResendRoute({ id, form }) {
  return [form.routeName, { ...form.params, resendId: id }];
}

/** What the fisher can do about `submission` in its state. Renders nothing if there is nothing. */
export function SubmissionActions({ submission, operation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sendOutbox } = useRuntime();
  const { id, state, content, isArchived } = submission;
  const hasUnsentReply = useOutboxItems().some(
    (item) => item.content.submissionId === id && isWaitingToSend(item),
  );
  if (isArchived) return null;

  if (state === 'failed') {
    return (
      <ButtonRow>
        <ArchiveButton item={submission} />
        <Button
          label={t('outbox.fix')}
          onPress={() => navigation.navigate(...getResendRoute(submission))}
        />
      </ButtonRow>
    );
  }

  const correctionParams = { kind: content.kind, operationId: operation?.id, supersedesId: id };
  const actions = [
    state === 'queued' && { key: 'retry', onPress: sendOutbox },
    state === 'queried' && {
      key: 'reply',
      onPress: () => navigation.navigate('QueryReply', { submissionId: id }),
    },
    canCorrect(submission, operation) && {
      key: 'correct',
      onPress: () => navigation.navigate('QuotaNotice', correctionParams),
    },
  ].filter(Boolean);
  if (actions.length === 0) return null;

  return (
    <>
      {hasUnsentReply && (
        <AppText variant="note" color="warning">
          {t('outbox.replyQueued')}
        </AppText>
      )}
      <ButtonRow>
        {actions.map(({ key, onPress }) => (
          <Button key={key} variant="outline" label={t(`outbox.${key}`)} onPress={onPress} />
        ))}
      </ButtonRow>
    </>
  );
}
