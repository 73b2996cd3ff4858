import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemList } from '../../../components/ItemList';
import { SearchBox } from '../../../components/SearchBox';
import { useLicence, useLicenceSearch } from '../../../hooks/useAdminReads';
import { ChipGroup } from '../components/ChipGroup';
import { EmptyList } from '../components/EmptyList';
import { RegisterFrame } from '../components/RegisterFrame';
import { DetailPane, SplitView, SplitViewRow, useSplitView } from '../components/SplitView';
import { StaleDataBanner } from '../components/StaleDataBanner';
import { LicenceDetails } from './licence/LicenceDetails';
import { LicenceRow } from './LicenceRow';

const STATUS_FILTERS = [undefined, 'active', 'expiring', 'suspended', 'expired'];

function LicencePane({ licenceId }) {
  const query = useLicence(licenceId);
  return (
    <DetailPane query={query}>
      {(licence) => <LicenceDetails licence={licence} isStacked />}
    </DetailPane>
  );
}

export function LicencesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState(route.params?.status);
  const { query, items } = useLicenceSearch(search, { status });
  const { openId, openItem } = useSplitView((licenceId) =>
    navigation.navigate('LicenceDetail', { licenceId }),
  );

  const header = (
    <>
      <SearchBox label={t('admin.licences.search')} value={search} onChangeText={setSearch} />
      <ChipGroup
        label={t('admin.licences.status')}
        values={STATUS_FILTERS}
        getLabel={(filter) => t(`admin.statuses.${filter ?? 'all'}`)}
        selectedValue={status}
        onSelect={setStatus}
      />
      <StaleDataBanner query={query} />
    </>
  );

  return (
    <RegisterFrame
      title={t('admin.links.Licences.title')}
      addButtonProps={{
        icon: 'add',
        label: t('admin.issue.title'),
        onPress: () => navigation.navigate('IssueLicence'),
      }}
    >
      <SplitView
        detail={openId && <LicencePane key={openId} licenceId={openId} />}
        placeholder={{
          icon: 'ribbon-outline',
          title: t('admin.licences.pane.title'),
          hint: t('admin.licences.pane.hint'),
        }}
      >
        <ItemList
          query={query}
          items={items}
          header={header}
          renderItem={(licence) => (
            <SplitViewRow isOpen={licence.id === openId}>
              <LicenceRow licence={licence} onPress={() => openItem(licence.id)} />
            </SplitViewRow>
          )}
          empty={
            <EmptyList
              icon="ribbon-outline"
              textKey="admin.licences"
              isFiltered={Boolean(search || status)}
            />
          }
        />
      </SplitView>
    </RegisterFrame>
  );
}
