import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { KeyValueRow } from '../../components/KeyValueRow';
import { RowCard } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { SpacedRow } from '../../components/SpacedRow';
import { useReference } from '../../hooks/useReference';
import { FeatureList } from './FeatureList';
import { HandlingCard } from './HandlingCard';
import { ProtectionPill } from './ProtectionPill';
import { SpeciesPicture } from './SpeciesPicture';
import { SpeciesRow } from './SpeciesRow';

function IdentificationCard({ species }) {
  const { t } = useTranslation();
  return (
    <Card>
      <SpeciesPicture species={species} />
      <SpacedRow>
        <AppText color="textMuted">{species.scientificName}</AppText>
        <ProtectionPill species={species} />
      </SpacedRow>
      <AppText variant="title" role="heading">
        {t('tep.species.features')}
      </AppText>
      <FeatureList features={species.features} />
    </Card>
  );
}

function ProtectionCard({ species: { epbcThreatStatus, ncaStatus, otherProtection } }) {
  const { t } = useTranslation();
  return (
    <Card>
      <AppText variant="title" role="heading">
        {t('tep.species.protection')}
      </AppText>
      {epbcThreatStatus && (
        <KeyValueRow label={t('tep.species.national')} value={epbcThreatStatus} />
      )}
      {ncaStatus && <KeyValueRow label={t('tep.species.queensland')} value={ncaStatus} />}
      {otherProtection && <AppText>{otherProtection}</AppText>}
      <AppText variant="secondary" color="textMuted">
        {t('tep.species.reportingNote')}
      </AppText>
    </Card>
  );
}

export function TepSpeciesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { tepSpecies, findTepSpecies } = useReference();
  const { speciesId } = route.params;
  const species = findTepSpecies(speciesId);
  if (!species) {
    return (
      <Screen title={t('navigation.TepGuide')}>
        <EmptyState icon="book-outline" title={t('tep.species.removed')} />
      </Screen>
    );
  }

  const relatives = tepSpecies.filter(
    (candidate) => candidate.group === species.group && candidate !== species,
  );
  const reportButton = (
    <Button
      label={t('tep.species.report')}
      onPress={() => navigation.navigate('TepReport', { speciesId })}
    />
  );
  return (
    <Screen title={species.commonName} footer={reportButton}>
      <IdentificationCard species={species} />
      <HandlingCard species={species} />
      <ProtectionCard species={species} />
      {relatives.length > 0 && (
        <>
          <SectionTitle>{t('tep.species.compare')}</SectionTitle>
          <RowCard>
            {relatives.map((relative) => (
              <SpeciesRow
                key={relative.caabCode}
                species={relative}
                subtitle={relative.features[0]}
                onPress={() => navigation.replace('TepSpecies', { speciesId: relative.caabCode })}
              />
            ))}
          </RowCard>
        </>
      )}
    </Screen>
  );
}
