import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { ListRow, RowCard } from '../../components/ListRow';
import { PhoneFisheriesButton } from '../../components/PhoneFisheriesButton';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { StatusPill } from '../../components/StatusPill';
import { SyncLabel } from '../../components/SyncLabel';
import { useAuthorities } from '../../hooks/useAuthorities';
import { LicenceCard } from './LicenceCard';

function VesselRow({ vessel: { name, mark, trackerId, isPrimary } }) {
  const { t } = useTranslation();
  const tracker = t(trackerId ? 'authorities.boats.tracker' : 'authorities.boats.noTracker', {
    trackerId,
  });
  return (
    <ListRow accessible icon="boat-outline" title={name} subtitle={`${mark} · ${tracker}`}>
      {isPrimary && (
        <StatusPill tone="info" icon="star-outline" label={t('authorities.boats.primary')} />
      )}
    </ListRow>
  );
}

export function AuthoritiesScreen() {
  const { t } = useTranslation();
  const { query, ineligibilityCause } = useAuthorities();

  const renderAuthorities = ({ licences, vessels }) => (
    <>
      <SyncLabel query={query} />
      {ineligibilityCause && (
        <Banner
          tone="danger"
          icon="lock-closed-outline"
          title={t('auth.readOnly')}
          text={`${t(`auth.causes.${ineligibilityCause}`)} ${t('authorities.readOnlyHint')}`}
        />
      )}
      {licences.map((licence) => (
        <LicenceCard key={licence.id} licence={licence} />
      ))}
      {licences.length === 0 && (
        <EmptyState
          icon="id-card-outline"
          title={t('authorities.empty.title')}
          hint={t('authorities.empty.hint')}
        />
      )}
      {vessels.length > 0 && (
        <>
          <SectionTitle>{t('authorities.boats.title')}</SectionTitle>
          <RowCard>
            {vessels.map((vessel) => (
              <VesselRow key={vessel.id} vessel={vessel} />
            ))}
          </RowCard>
        </>
      )}
      <PhoneFisheriesButton />
    </>
  );

  return (
    <Screen title={t('navigation.Authorities')} onRefresh={query.refetch}>
      <QueryBoundary query={query}>{renderAuthorities}</QueryBoundary>
    </Screen>
  );
}
