import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { LicenceStatusPill } from '../../../components/LicenceStatusPill';
import { ListRow, RowCard } from '../../../components/ListRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { formatExpiry } from '../../../domain/admin/licences';
import { LICENCE_ICONS } from '../admin/LicenceRow';
import { AccountActions } from './AccountActions';
import { PersonSummary } from './PersonSummary';

function PersonLicences({ person }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const issueButtonProps = {
    label: t('people.licences.issue'),
    icon: 'add',
    onPress: () => navigation.navigate('IssueLicence', { holderUserId: person.id }),
  };

  if (person.licences.length === 0) {
    return (
      <Card>
        <AppText color="textMuted">{t('people.licences.none')}</AppText>
        <Button {...issueButtonProps} />
      </Card>
    );
  }
  return (
    <RowCard>
      {person.licences.map((licence) => (
        <ListRow
          key={licence.id}
          icon={LICENCE_ICONS[licence.type]}
          title={licence.number}
          subtitle={t(`people.licences.${licence.type}`, {
            expiry: formatExpiry(licence.expiry),
          })}
          onPress={() => navigation.push('LicenceDetail', { licenceId: licence.id })}
          status={<LicenceStatusPill licence={licence} />}
        />
      ))}
      <Button variant="link" {...issueButtonProps} />
    </RowCard>
  );
}

export function PersonDetails({ person }) {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <PersonSummary person={person} />
      </Card>
      {person.status === 'invited' && <Banner icon="mail-outline" text={t('people.invitedNote')} />}
      {person.status === 'deactivated' && (
        <Banner tone="neutral" text={t('people.deactivatedNote')} />
      )}
      {person.role === 'fisher' && (
        <>
          <SectionTitle>{t('people.licences.title')}</SectionTitle>
          <PersonLicences person={person} />
        </>
      )}
      <SectionTitle>{t('people.account')}</SectionTitle>
      <AccountActions person={person} />
    </>
  );
}
