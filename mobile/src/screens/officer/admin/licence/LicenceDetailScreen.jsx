import { useTranslation } from 'react-i18next';
import { QueryBoundary } from '../../../../components/QueryBoundary';
import { Screen } from '../../../../components/Screen';
import { useLicence } from '../../../../hooks/useAdminReads';
import { StaleDataBanner } from '../../components/StaleDataBanner';
import { LicenceDetails } from './LicenceDetails';

export function LicenceDetailScreen({ route }) {
  const { t } = useTranslation();
  const query = useLicence(route.params.licenceId);
  const title = query.data ? t(`admin.types.${query.data.type}`) : t('admin.detail.title');
  return (
    <Screen title={title} isWide onRefresh={query.refetch}>
      <StaleDataBanner query={query} />
      <QueryBoundary query={query}>
        {(licence) => <LicenceDetails licence={licence} />}
      </QueryBoundary>
    </Screen>
  );
}
