import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, RowCard } from '../../../../components/ListRow';
import { QueryBoundary } from '../../../../components/QueryBoundary';
import { Screen } from '../../../../components/Screen';
import { useLicence } from '../../../../hooks/useAdminReads';
import { Columns } from '../Columns';
import { StaleDataBanner } from '../StaleDataBanner';
import { AssociationSection } from './AssociationSection';
import { QuotaSection } from './QuotaSection';
import { SetupCard } from './SetupCard';
import { SummaryCard } from './SummaryCard';
import { SymbolsSection } from './SymbolsSection';
import { VesselsSection } from './VesselsSection';

function LicenceSections({ licence }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPrimary = licence.type === 'primary';
  const historyParams = { licenceId: licence.id, number: licence.number };
  return (
    <Columns
      start={
        <>
          <SummaryCard licence={licence} />
          <SetupCard licence={licence} />
          {isPrimary && <QuotaSection licence={licence} />}
        </>
      }
      end={
        <>
          {isPrimary && <VesselsSection licence={licence} />}
          {isPrimary && <SymbolsSection licence={licence} />}
          <AssociationSection licence={licence} />
          <RowCard>
            <ListRow
              icon="reader-outline"
              title={t('admin.detail.history')}
              subtitle={t('admin.detail.historyHint')}
              onPress={() => navigation.push('AuditLog', historyParams)}
            />
          </RowCard>
        </>
      }
    />
  );
}

export function LicenceDetailScreen({ route }) {
  const { t } = useTranslation();
  const query = useLicence(route.params.licenceId);
  const title = query.data ? t(`admin.types.${query.data.type}`) : t('admin.detail.title');
  return (
    <Screen title={title} isWide onRefresh={query.refetch}>
      <StaleDataBanner query={query} />
      <QueryBoundary query={query}>
        {(licence) => <LicenceSections licence={licence} />}
      </QueryBoundary>
    </Screen>
  );
}
