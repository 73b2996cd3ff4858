import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { useErrorText } from '../../../hooks/useApi';
import { useReviewAction } from '../../../hooks/useInbox';
import { QuerySheet } from './QuerySheet';

export function ReviewActions({ submission }) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const [isQuerying, setIsQuerying] = useState(false);
  const acknowledgement = useReviewAction(submission.id, 'acknowledge');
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
      </ButtonRow>
      {isQuerying && <QuerySheet submission={submission} onClose={() => setIsQuerying(false)} />}
    </>
  );
}
