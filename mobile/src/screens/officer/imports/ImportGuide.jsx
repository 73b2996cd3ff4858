import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { SectionTitle } from '../../../components/SectionTitle';
import { SpacedRow } from '../../../components/SpacedRow';
import { useTemplateSharing } from '../../../hooks/useImport';
import { useTheme } from '../../../theme';

/** The template of `kind`, and what goes in each of its columns. */
export function ImportGuide({ kind }) {
  const { t } = useTranslation();
  const { isTablet } = useTheme();
  const sharing = useTemplateSharing(kind);
  const columns = t(`imports.${kind}.columns`, { returnObjects: true });
  return (
    <>
      <Card>
        <AppText variant="title" role="heading">
          {t(`imports.${kind}.heading`)}
        </AppText>
        <AppText color="textMuted">{t(`imports.${kind}.text`)}</AppText>
        <Button
          variant="outline"
          icon="share-outline"
          label={t('imports.shareTemplate')}
          isLoading={sharing.isPending}
          onPress={() => sharing.mutate()}
        />
        {sharing.isError && <Banner tone="danger" text={t('imports.templateFailed')} />}
      </Card>
      <Banner icon="eye-outline" text={t('imports.limits')} />
      <SectionTitle>{t('imports.columns')}</SectionTitle>
      <Card style={styles.columns}>
        {columns.map(({ name, need, text }) => (
          <View key={name} accessible style={isTablet ? styles.halfWidth : styles.fullWidth}>
            <SpacedRow>
              <AppText variant="label">{name}</AppText>
              <AppText variant="caption" color="info">
                {need}
              </AppText>
            </SpacedRow>
            <AppText variant="secondary" color="textMuted">
              {text}
            </AppText>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: 16 },
  fullWidth: { width: '100%' },
  halfWidth: { width: '47%' },
});
