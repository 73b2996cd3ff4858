import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { listCurrentSubmissions } from '../../domain/operations';

/** Opens the correction of the only weight notice, or else the trip's timeline to choose one. */
export function CorrectWeightButton({ operation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const operationId = operation.id;
  const notices = listCurrentSubmissions(operation, ['weight']);
  const route =
    notices.length === 1
      ? ['QuotaNotice', { kind: 'weight', operationId, supersedesId: notices[0].id }]
      : ['TripDetail', { operationId }];
  return (
    <Button
      variant="link"
      label={t('disposal.correctWeight')}
      onPress={() => navigation.navigate(...route)}
    />
  );
}
