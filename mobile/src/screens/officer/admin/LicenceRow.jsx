import { useTranslation } from 'react-i18next';
import { LicenceStatusPill } from '../../../components/LicenceStatusPill';
import { ListRow } from '../../../components/ListRow';
import { formatLicenceTitle } from '../../../domain/admin/licences';

export const LICENCE_ICONS = { fisher: 'person-outline', primary: 'boat-outline' };

export function LicenceRow({ licence, onPress }) {
  const { t } = useTranslation();
  const details = [t(`admin.types.${licence.type}`), licence.primaryVesselName];
  return (
    <ListRow
      icon={LICENCE_ICONS[licence.type]}
      title={formatLicenceTitle(licence)}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={onPress}
    >
      <LicenceStatusPill licence={licence} />
    </ListRow>
  );
}
