import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { useErrorText } from '../../../hooks/useApi';
import { useNextToReview, useReviewAction } from '../../../hooks/useInbox';
import { QuerySheet } from './QuerySheet';

/** With the `inboxParams` of the list it came from, an acknowledged submission leads to the next. */
export function ReviewActions({ submission, inboxParams, onOpenNext }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const [isQuerying, setIsQuerying] = useState(false);
  const acknowledgement = useReviewAction(submission.id, 'acknowledge');
  const nextSubmission = useNextToReview(submission, inboxParams);
  const canAcknowledge = submission.state !== 'acknowledged';
  return (
    <>
      {canAcknowledge && acknowledgement.isError && (
        <Banner tone="danger" text={getErrorText(acknowledgement.error)} />
      )}
      <ButtonRow>
        <Button
          variant="outline"
          icon="chatbubble-outline"
          label={t('inbox.query.open')}
          onPress={() => setIsQuerying(true)}
        />
        {canAcknowledge && (
          <Button
            label={t('inbox.acknowledge')}
            isLoading={acknowledgement.isPending}
            onPress={() => acknowledgement.mutate()}
          />
        )}
        {!canAcknowledge && nextSubmission && (
          <Button label={t('inbox.next')} onPress={() => onOpenNext(nextSubmission.id)} />
        )}
      </ButtonRow>
      {isQuerying && <QuerySheet submission={submission} onClose={() => setIsQuerying(false)} />}
    </>
  );
}
