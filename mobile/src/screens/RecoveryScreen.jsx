import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { PlainScreen } from '../components/PlainScreen';

/** Replaces the app after a render error. The outbox keeps sending behind it. */
export function RecoveryScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <PlainScreen>
      <EmptyState
        icon="help-buoy-outline"
        tone="warning"
        title={t('common.recovery.title')}
        hint={t('common.recovery.hint')}
      >
        <Button label={t('common.tryAgain')} onPress={resetErrorBoundary} />
      </EmptyState>
    </PlainScreen>
  );
}
