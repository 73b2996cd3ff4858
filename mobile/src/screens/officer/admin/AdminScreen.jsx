import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { CountTile, CountTileRow } from '../../../components/CountTile';
import { LICENCE_STATUS_STYLES } from '../../../components/LicenceStatusPill';
import { ListRow, RowCard } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { SectionTitle } from '../../../components/SectionTitle';
import { useLicenceCounts } from '../../../hooks/useAdminReads';
import { LivePill } from '../components/LivePill';
import { StaleDataBanner } from '../components/StaleDataBanner';
import { Columns } from './Columns';

const REGISTER_LINKS = [
  { routeName: 'People', icon: 'people-outline' },
  { routeName: 'Licences', icon: 'ribbon-outline' },
  { routeName: 'Receivers', icon: 'storefront-outline' },
  { routeName: 'TepPhotos', icon: 'images-outline' },
];
const RECORD_LINKS = [
  { routeName: 'Import', icon: 'cloud-upload-outline' },
  { routeName: 'Exports', icon: 'download-outline' },
  { routeName: 'AuditLog', icon: 'reader-outline' },
];

function LinkGroup({ title, links }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <RowCard>
        {links.map(({ routeName, icon }) => (
          <ListRow
            key={routeName}
            icon={icon}
            title={t(`admin.links.${routeName}.title`)}
            subtitle={t(`admin.links.${routeName}.hint`)}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </RowCard>
    </>
  );
}

function LicenceCountTiles({ counts }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const renderTile = (status) => (
    <CountTile
      key={status}
      tone={LICENCE_STATUS_STYLES[status].tone}
      count={counts?.[status]}
      label={t(`admin.counts.${status}`)}
      onPress={() => navigation.navigate('Licences', { status })}
    />
  );
  return (
    <Columns
      gap={8}
      start={<CountTileRow>{['active', 'expiring'].map(renderTile)}</CountTileRow>}
      end={<CountTileRow>{['suspended', 'expired'].map(renderTile)}</CountTileRow>}
    />
  );
}

export function AdminScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useLicenceCounts();
  const hasNoLicences = query.data && Object.values(query.data).every((count) => count === 0);
  return (
    <Screen
      title={t('navigation.Admin')}
      leading="menu"
      trailing={<LivePill />}
      isWide
      onRefresh={query.refetch}
    >
      <StaleDataBanner query={query} />
      {query.isLoadingError && (
        <Banner tone="danger" text={t('admin.counts.notLoaded')} onPress={() => query.refetch()} />
      )}
      {hasNoLicences && (
        <Banner
          icon="flag-outline"
          title={t('admin.firstRun.title')}
          text={t('admin.firstRun.text')}
          onPress={() => navigation.navigate('People')}
        />
      )}
      <LicenceCountTiles counts={query.data} />
      <Columns
        start={<LinkGroup title={t('admin.groups.registers')} links={REGISTER_LINKS} />}
        end={<LinkGroup title={t('admin.groups.records')} links={RECORD_LINKS} />}
      />
    </Screen>
  );
}
