import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LogOutSheet } from '../../components/LogOutSheet';
import { PhoneFisheriesButton } from '../../components/PhoneFisheriesButton';
import { PlainScreen } from '../../components/PlainScreen';
import { isUnsent } from '../../domain/submissions';
import { useAuthorities } from '../../hooks/useAuthorities';
import { useSession } from '../../hooks/useRuntime';
import { useSubmissions } from '../../hooks/useSubmissions';

export function NotEligibleScreen({ onViewRecords }) {
  const { t } = useTranslation();
  const { ineligibilityCause } = useAuthorities();
  const { submissions } = useSubmissions();
  const logOut = useSession((session) => session.logOut);
  const [isConfirmingLogOut, setIsConfirmingLogOut] = useState(false);
  return (
    <PlainScreen>
      <EmptyState
        icon="id-card-outline"
        tone="warning"
        title={t('auth.notEligible.title')}
        hint={ineligibilityCause && t(`auth.causes.${ineligibilityCause}`)}
      >
        <Banner text={t('auth.notEligible.requirement')} />
        {submissions.length > 0 && (
          <Button
            variant="outline"
            label={t('auth.notEligible.viewRecords')}
            onPress={onViewRecords}
          />
        )}
        <PhoneFisheriesButton />
        <Button
          label={t('auth.logOut.confirm')}
          onPress={submissions.some(isUnsent) ? () => setIsConfirmingLogOut(true) : logOut}
        />
      </EmptyState>
      {isConfirmingLogOut && <LogOutSheet onClose={() => setIsConfirmingLogOut(false)} />}
    </PlainScreen>
  );
}
