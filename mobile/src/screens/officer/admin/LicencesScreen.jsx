import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Chip, ChipRow } from '../../../components/Chip';
import { EmptyState } from '../../../components/EmptyState';
import { ItemList } from '../../../components/ItemList';
import { ScreenFrame } from '../../../components/Screen';
import { SearchBox } from '../../../components/SearchBox';
import { useLicenceSearch } from '../../../hooks/useAdminReads';
import { LicenceRow } from './LicenceRow';
import { StaleDataBanner } from './StaleDataBanner';

const STATUS_FILTERS = [undefined, 'active', 'expiring', 'suspended', 'expired'];

export function LicencesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState(route.params?.status);
  const { query, items } = useLicenceSearch(search, { status });
  const emptyKey = search || status ? 'noMatches' : 'empty';

  const header = (
    <>
      <SearchBox label={t('admin.licences.search')} value={search} onChangeText={setSearch} />
      <ChipRow role="radiogroup" aria-label={t('admin.licences.status')}>
        {STATUS_FILTERS.map((filter) => (
          <Chip
            key={filter ?? 'all'}
            label={t(`admin.statuses.${filter ?? 'all'}`)}
            isSelected={filter === status}
            onPress={() => setStatus(filter)}
          />
        ))}
      </ChipRow>
      <StaleDataBanner query={query} />
    </>
  );

  return (
    <ScreenFrame
      title={t('admin.links.Licences.title')}
      footer={
        <Button
          icon="add"
          label={t('admin.issue.title')}
          onPress={() => navigation.navigate('IssueLicence')}
        />
      }
    >
      <ItemList
        query={query}
        items={items}
        header={header}
        renderItem={(licence) => (
          <LicenceRow
            licence={licence}
            onPress={() => navigation.navigate('LicenceDetail', { licenceId: licence.id })}
          />
        )}
        empty={
          <EmptyState
            icon="ribbon-outline"
            title={t(`admin.licences.${emptyKey}.title`)}
            hint={t(`admin.licences.${emptyKey}.hint`)}
          />
        }
      />
    </ScreenFrame>
  );
}
