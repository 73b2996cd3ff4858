import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import logoSource from '../../assets/splash-icon.png';

export function Logo({ size }) {
  const { t } = useTranslation();
  return (
    <Image
      source={logoSource}
      accessibilityLabel={t('common.logo')}
      style={{ width: size, height: size }}
    />
  );
}
