import { Image } from 'expo-image';
import logoSource from '../../assets/splash-icon.png';

export function Logo({ size }) {
  return <Image source={logoSource} alt="" style={{ width: size, height: size }} />;
}
