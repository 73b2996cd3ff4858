import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { useEndAssociation } from '../../../../hooks/useAdminChanges';
import { AssociationSheet } from '../forms/AssociationSheet';
import { useRemovalProps } from '../forms/useRemovalProps';
import { LicenceRow } from '../LicenceRow';
import { LicenceSection } from './LicenceSection';

function UnlinkSheet({ fisherLicence, primaryLicence, onClose }) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('admin.association.endTitle', { number: primaryLicence.number })}
      message={t('admin.association.endEffect', { name: fisherLicence.holderName })}
      confirmLabel={t('admin.association.endConfirm')}
      {...useRemovalProps(useEndAssociation(fisherLicence.id), onClose)}
      onClose={onClose}
    />
  );
}

/** The primary licence that a fisher licence works under, or the fishers of a primary licence. */
export function AssociationSection({ licence }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);
  const primaryLicence = licence.type === 'fisher' && licence.associatedLicences[0];
  const linkKey = primaryLicence ? 'move' : `${licence.type}.add`;
  return (
    <>
      <LicenceSection
        title={t(`admin.association.${licence.type}.title`)}
        emptyText={t(`admin.association.${licence.type}.empty`)}
        action={{
          icon: 'link-outline',
          label: t(`admin.association.${linkKey}`),
          onPress: () => setOpenSheetName('link'),
        }}
      >
        {licence.associatedLicences.map((other) => (
          <LicenceRow
            key={other.id}
            licence={other}
            onPress={() => navigation.push('LicenceDetail', { licenceId: other.id })}
          />
        ))}
        {primaryLicence && (
          <Button
            variant="link"
            icon="unlink-outline"
            label={t('admin.association.end')}
            onPress={() => setOpenSheetName('unlink')}
          />
        )}
      </LicenceSection>
      {openSheetName === 'link' && <AssociationSheet licence={licence} onClose={closeSheet} />}
      {openSheetName === 'unlink' && primaryLicence && (
        <UnlinkSheet fisherLicence={licence} primaryLicence={primaryLicence} onClose={closeSheet} />
      )}
    </>
  );
}
