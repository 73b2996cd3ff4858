import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow, RowCard } from '../../components/ListRow';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { appVersion, buildNumber } from '../../config/appInfo';

const PRIVACY_ICONS = {
  account: 'person-outline',
  records: 'document-text-outline',
  location: 'location-outline',
  crashes: 'bug-outline',
  security: 'lock-closed-outline',
};
const CREDIT_NAMES = ['fisheries', 'species', 'places', 'guide', 'design'];

export function AboutScreen() {
  const { t } = useTranslation();
  const getRowText = (key) => ({ title: t(`${key}.title`), subtitle: t(`${key}.text`) });
  return (
    <Screen title={t('navigation.About')}>
      <Card style={styles.identity}>
        <Logo size={72} />
        <AppText variant="headline" role="heading" style={styles.name}>
          {t('common.appName')}
        </AppText>
        <AppText variant="secondary" color="textMuted" style={styles.centredText}>
          {t('auth.tagline')}
        </AppText>
        <AppText variant="bodyStrong" selectable style={styles.centredText}>
          {t('settings.about.version', { appVersion, buildNumber })}
        </AppText>
      </Card>
      <SectionTitle>{t('settings.about.privacyTitle')}</SectionTitle>
      <RowCard>
        {Object.entries(PRIVACY_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            accessible
            icon={icon}
            {...getRowText(`settings.about.privacy.${name}`)}
          />
        ))}
      </RowCard>
      <SectionTitle>{t('settings.about.creditsTitle')}</SectionTitle>
      <RowCard>
        {CREDIT_NAMES.map((name) => (
          <ListRow key={name} accessible {...getRowText(`settings.about.credits.${name}`)} />
        ))}
      </RowCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: 4, paddingVertical: 24 },
  name: { marginTop: 8 },
  centredText: { textAlign: 'center' },
});
