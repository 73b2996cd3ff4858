import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { ButtonRow } from '../../../../components/ButtonRow';
import { Card } from '../../../../components/Card';
import { KeyValueRow } from '../../../../components/KeyValueRow';
import { LicenceStatusPill } from '../../../../components/LicenceStatusPill';
import { SpacedRow } from '../../../../components/SpacedRow';
import { formatExpiry } from '../../../../domain/admin/licences';
import { useTimeText } from '../../../../hooks/useTimeText';
import { RenewalSheet, StatusChangeSheet } from '../forms/LicenceSheets';

function SuspensionBanner({ suspension }) {
  const { t } = useTranslation();
  const { formatFullTime } = useTimeText();
  return (
    <Banner
      tone="danger"
      icon="ban-outline"
      title={t('admin.detail.suspendedSince', { time: formatFullTime(suspension.startsAt) })}
      text={suspension.reason}
    />
  );
}

/** The licence's number, status, holder and expiry, with the actions that change its status. */
export function SummaryCard({ licence }) {
  const { t } = useTranslation();
  const [openAction, setOpenAction] = useState(null);
  const closeSheet = () => setOpenAction(null);
  const statusAction = licence.suspension ? 'reinstate' : 'suspend';
  return (
    <Card>
      <SpacedRow>
        <AppText variant="headline" role="heading" selectable style={styles.number}>
          {licence.number}
        </AppText>
        <LicenceStatusPill licence={licence} />
      </SpacedRow>
      {licence.suspension && <SuspensionBanner suspension={licence.suspension} />}
      <KeyValueRow label={t('admin.issue.holder')} value={licence.holderName} />
      <KeyValueRow label={t('admin.expiry')} value={formatExpiry(licence.expiry)} />
      <ButtonRow>
        <Button
          variant="outline"
          label={t('admin.renew.open')}
          onPress={() => setOpenAction('renew')}
        />
        <Button
          variant={licence.suspension ? 'primary' : 'danger'}
          label={t(`admin.${statusAction}.open`)}
          onPress={() => setOpenAction(statusAction)}
        />
      </ButtonRow>
      {openAction === 'renew' && <RenewalSheet licence={licence} onClose={closeSheet} />}
      {openAction && openAction !== 'renew' && (
        <StatusChangeSheet licence={licence} action={openAction} onClose={closeSheet} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ number: { flexShrink: 1 } });
