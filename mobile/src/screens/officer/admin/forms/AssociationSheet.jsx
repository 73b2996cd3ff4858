import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/AppText';
import { associationSchema } from '../../../../domain/admin/forms';
import { formatLicenceTitle } from '../../../../domain/admin/licences';
import { useAssociateLicence } from '../../../../hooks/useAdminChanges';
import { useLicenceSearch } from '../../../../hooks/useAdminReads';
import { LICENCE_ICONS } from '../LicenceRow';
import { ChangeSheet } from './ChangeSheet';
import { SearchField } from './SearchField';

function useLicenceOptions(search, filters) {
  const { t } = useTranslation();
  const { query, items } = useLicenceSearch(search, filters);
  const options = items.map((licence) => ({
    value: licence.id,
    label: formatLicenceTitle(licence),
    hint: [t(`admin.statuses.${licence.status}`), licence.primaryVesselName]
      .filter(Boolean)
      .join(' · '),
  }));
  return { query, options };
}

/** Links `licence` to a licence of the other type. `suggestedLicence` is preselected. */
export function AssociationSheet({ licence, suggestedLicence, onClose }) {
  const { t } = useTranslation();
  const otherType = licence.type === 'fisher' ? 'primary' : 'fisher';
  return (
    <ChangeSheet
      title={t('admin.association.title', { number: licence.number })}
      submitLabel={t('admin.association.submit')}
      schema={associationSchema}
      initialValues={{
        otherLicenceId: suggestedLicence?.id ?? '',
        otherLicenceIdLabel: suggestedLicence ? formatLicenceTitle(suggestedLicence) : '',
      }}
      save={useAssociateLicence(licence)}
      onClose={onClose}
    >
      <AppText color="textMuted">{t('admin.association.effect')}</AppText>
      <SearchField
        name="otherLicenceId"
        label={t(`admin.types.${otherType}`)}
        icon={LICENCE_ICONS[otherType]}
        emptyText={t('admin.licences.noMatches.title')}
        useOptions={useLicenceOptions}
        filters={{ type: otherType }}
      />
    </ChangeSheet>
  );
}
