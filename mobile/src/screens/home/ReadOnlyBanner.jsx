import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useAuthorities } from '../../hooks/useAuthorities';

export function ReadOnlyBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { ineligibilityCause } = useAuthorities();
  if (!ineligibilityCause) return null;
  return (
    <Banner
      tone="danger"
      icon="lock-closed-outline"
      title={t('auth.readOnly')}
      text={t(`auth.causes.${ineligibilityCause}`)}
      onPress={() => navigation.navigate('Authorities')}
    />
  );
}
