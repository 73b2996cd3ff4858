import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, RowCard } from '../../../../components/ListRow';
import { Columns } from '../Columns';
import { AssociationSection } from './AssociationSection';
import { QuotaSection } from './QuotaSection';
import { SetupCard } from './SetupCard';
import { SummaryCard } from './SummaryCard';
import { SymbolsSection } from './SymbolsSection';
import { VesselsSection } from './VesselsSection';

/** `isStacked` keeps one column on a tablet, for a pane. */
export function LicenceDetails({ licence, isStacked }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPrimary = licence.type === 'primary';
  const historyParams = { licenceId: licence.id, number: licence.number };
  return (
    <Columns
      isStacked={isStacked}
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
              icon="person-outline"
              title={t('admin.detail.holderAccount')}
              subtitle={t('admin.detail.holderAccountHint')}
              onPress={() => navigation.push('Person', { userId: licence.holderUserId })}
            />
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
