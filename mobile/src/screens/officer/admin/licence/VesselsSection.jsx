import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../../components/ListRow';
import { StatusPill } from '../../../../components/StatusPill';
import { VesselSheet } from '../forms/VesselSheet';
import { LicenceSection } from './LicenceSection';

function VesselRow({ vessel, onPress }) {
  const { t } = useTranslation();
  const tracker = vessel.trackerId
    ? t('admin.vessels.tracker', { trackerId: vessel.trackerId })
    : t('admin.vessels.noTracker');
  return (
    <ListRow
      icon="boat-outline"
      title={vessel.name}
      subtitle={`${vessel.mark}\n${tracker}`}
      onPress={onPress}
    >
      {vessel.isPrimary && (
        <StatusPill tone="info" icon="star-outline" label={t('admin.vessels.primary')} />
      )}
    </ListRow>
  );
}

export function VesselsSection({ licence }) {
  const { t } = useTranslation();
  const [sheetProps, setSheetProps] = useState(null);
  return (
    <>
      <LicenceSection
        title={t('admin.vessels.title')}
        emptyText={t('admin.vessels.empty')}
        action={{ icon: 'add', label: t('admin.vessels.add'), onPress: () => setSheetProps({}) }}
      >
        {licence.vessels.map((vessel) => (
          <VesselRow key={vessel.id} vessel={vessel} onPress={() => setSheetProps({ vessel })} />
        ))}
      </LicenceSection>
      {sheetProps && (
        <VesselSheet licence={licence} {...sheetProps} onClose={() => setSheetProps(null)} />
      )}
    </>
  );
}
