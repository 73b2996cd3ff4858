import { useTranslation } from 'react-i18next';
import { LicenceStatusPill } from '../../../components/LicenceStatusPill';
import { ListRow } from '../../../components/ListRow';

export const LICENCE_ICONS = { fisher: 'person-outline', primary: 'boat-outline' };

export function LicenceRow({ licence, onPress }) {
  const { t } = useTranslation();
  const details = [
    licence.holderName,
    licence.primaryVesselName ?? t(`admin.types.${licence.type}`),
  ];
  return (
    <ListRow
      icon={LICENCE_ICONS[licence.type]}
      title={licence.number}
      subtitle={details.join(' · ')}
      status={<LicenceStatusPill licence={licence} />}
      onPress={onPress}
    />
  );
}
